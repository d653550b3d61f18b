export const place = {
  takenHere: 'Taken here',
  onlyYou: 'Only you',
  viewPhoto: 'View photo full size',
  byOwner: 'by @{{username}}',
  unavailableTitle: 'No longer available',
  unavailableMessage: 'This place was removed, or it isn’t public.',
  hiddenNotice: 'Hidden by a moderator: {{reason}}',
  edit: 'Edit place',
  delete: 'Delete place',
  deleteTitle: 'Delete this place?',
  deleteMessage:
    'Its photo, notes and points go with it. This can’t be undone.',
  deleted: 'Place deleted',
} as const;

export const placeErrors = {
  own_place_love: 'You can’t love your own place.',
} as const;
