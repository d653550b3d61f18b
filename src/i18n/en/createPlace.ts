export const camera = {
  shutter: 'Take photo',
  flip: 'Switch camera',
  flashOn: 'Turn flash on',
  flashOff: 'Turn flash off',
  fixReady: 'Location locked · {{accuracy}}',
  fixReadyHint: 'Take it now, right where you stand.',
  fixMissing: 'Finding your location…',
  fixMissingHint: 'Make sure that Location is on in your phone’s settings.',
  fixInaccurate: 'Location too rough · {{accuracy}}',
  fixInaccurateHint: 'We need {{captureAccuracy}} or better. Open sky helps.',
  privateOnlyHint:
    'Good enough for a private place. A public one needs {{captureAccuracy}} or better.',
  continuePrivately: 'Add a private place instead',
  fixMocked: 'Simulated location',
  fixMockedHint: 'Turn off the app that’s faking your location.',
  captureFailed: 'The photo didn’t come out. Try again.',
  unavailableTitle: 'The camera isn’t available',
  unavailableMessage: 'Another app may be using it.',
  cameraDeniedTitle: 'Hereabouts needs your camera',
  cameraDeniedMessage:
    'Every photo here is taken on the spot, so there’s no gallery to pick from.',
  locationDeniedTitle: 'Hereabouts needs your location',
  locationDeniedMessage: 'It shows that the photo was taken right here.',
  preciseLocationDeniedTitle: 'Turn on precise location',
  preciseLocationDeniedMessage:
    'An approximate location can’t show that the photo was taken right here.',
} as const;

export const createPlace = {
  cameraTitle: 'Drop a place',
  formTitle: 'New place',
  photo: 'Your photo',
  retake: 'Retake',
  title: 'Name this place',
  titleMissing: 'Give the place a name.',
  category: 'Category',
  categoryMissing: 'Pick what kind of place it is.',
  note: 'Add a note (optional)',
  visibility: 'Who can see it',
  who: 'Who',
  public: 'Everyone',
  private: 'Only me',
  timing: 'When it appears',
  when: 'When',
  publishNow: 'Publish now',
  publishLater: 'In 2 hours',
  audience: {
    now: {
      subject: 'Everyone',
      rest: 'will see your name, this exact spot and that you are here now.',
    },
    later: {
      subject: 'From {{time}}, everyone',
      rest: 'will see your name, this exact spot and the time you were here.',
    },
    private: {
      subject: 'Only you',
      rest: 'will see this place, its spot and the time you were here.',
    },
  },
  inZone: 'You’re in your private zone “{{name}}”',
  scoresLater: 'Counts toward this area from {{time}}',
  inaccurate:
    'A public place needs your location to {{captureAccuracy}}. Retake the photo under open sky, or choose Only me.',
  limitReached:
    'You already have 3 public places within {{placeLimitRadius}}. Walk on a little, or choose Only me.',
  submitPublic: 'Drop it · {{time}} left',
  submitPrivate: 'Add to my map',
  expired: 'A public photo must be under 5 minutes old. Your text is kept.',
  retakeExpired: 'Retake the photo',
  duplicatesTitle: 'Is it one of these?',
  duplicatesMessage: 'Already within {{duplicateRadius}}',
  storeFailed:
    'The photo couldn’t be stored. Free up some space and try again.',
} as const;

export const photoErrors = {
  photo_unreadable:
    'We couldn’t read that file. Use a JPEG, HEIC, PNG or WebP photo.',
  photo_too_large: 'That photo has too many megapixels. Use a smaller one.',
  photo_location_missing: 'This photo has no location in it.',
  photo_distance_exceeded: 'This photo was taken too far from the place.',
  photo_capture_expired: 'This photo is no longer fresh enough to be public.',
  photo_already_published: 'This photo is already on the map. Take a new one.',
  nearby_place_limit_reached:
    'You already have 3 public places within {{placeLimitRadius}} of this spot.',
  photo_unavailable: 'The photo waited too long. Please add it again.',
  location_inaccurate:
    'Your location isn’t precise enough. Try again under open sky.',
  device_clock_invalid:
    'Your phone’s date looks wrong. Correct it in Settings and try again.',
} as const;
