export const imports = {
  title: 'Import places',
  settingsHint: 'From Google Maps, Mapstr and others',
  startTitle: 'Bring your places',
  startMessage:
    'They become private pins that only you see, with their notes, dates and lists.',
  chooseFiles: 'Choose files',
  pickFailed: 'Couldn’t open those files. Try again.',
  tooManyFiles: 'Up to {{count}} files at a time. A ZIP counts as one.',
  limits: 'Up to 32 MB a file, and 10,000 private places.',
  sourcesTitle: 'Where are they now?',
  openTakeout: 'Open Google Takeout',
  sources: {
    google: {
      title: 'Google Maps',
      subtitle: 'Saved lists, stars and reviews',
      steps:
        'In Google Takeout, tick only “Saved” and “Maps (your places)”, and create the export. Download the ZIP and choose it here as it is.',
    },
    apps: {
      title: 'Mapstr or Swarm',
      subtitle: 'Their data export',
      steps:
        'Ask for a copy of your data in the app’s settings. Download the ZIP that they email you and choose it here as it is.',
    },
    maps: {
      title: 'Other map apps',
      subtitle: 'KML, KMZ, GPX or GeoJSON',
      steps:
        'Export your bookmarks from My Maps, Organic Maps, CoMaps, OsmAnd or AdventureLog. A Hereabouts export works too. Tracks and shapes are skipped.',
    },
    spreadsheet: {
      title: 'A spreadsheet',
      subtitle: 'Saved as CSV',
      steps:
        'Put column names such as Name, Latitude, Longitude and Note above your rows. A column of Google Maps links works too.',
    },
  },

  reading: 'Reading your files…',
  found_zero: 'No places found',
  found_one: '1 place found',
  found_other: '{{count, number}} places found',
  reviewMessage: 'They become private pins that only you see.',
  noneFoundMessage: 'See what each file says below, or add another.',
  ready_one: '1 is ready',
  ready_other: '{{count, number}} are ready',
  inCities_one: 'In {{city}}',
  inCities_other: 'In {{count, number}} cities',
  unlocated_one: '1 needs a position',
  unlocated_other: '{{count, number}} need a position',
  unlocatedHint: 'Now, or after the import',
  placeNow: 'Place now',
  duplicates_one: '1 already on your map',
  duplicates_other: '{{count, number}} already on your map',
  duplicatesHint: 'These are skipped',
  groupTitles: {
    ready: 'Ready to import',
    unlocated: 'Needs a position',
    duplicates: 'Already on your map',
  },
  untitled: 'Untitled pin',
  fromFiles_one: 'From 1 file',
  fromFiles_other: 'From {{count}} files',
  addFile: 'Add a file',
  removeFile: 'Remove {{name}}',
  fileReading: 'Reading…',
  fileSending: 'Sending… {{percent}}%',
  fileTooLarge:
    'This file is over 32 MB. Export only your places, or unzip it and choose the files inside.',
  placeCount_zero: 'No places',
  placeCount_one: '1 place',
  placeCount_other: '{{count, number}} places',
  warnings: {
    shape_skipped_one: '1 track or shape skipped',
    shape_skipped_other: '{{count, number}} tracks or shapes skipped',
    record_ignored_one: '1 entry isn’t a place',
    record_ignored_other: '{{count, number}} entries aren’t places',
    record_merged_one: '1 repeat merged',
    record_merged_other: '{{count, number}} repeats merged',
    position_unreadable_one: '1 position couldn’t be read',
    position_unreadable_other: '{{count, number}} positions couldn’t be read',
    date_unreadable_one: '1 unclear date is kept in its note',
    date_unreadable_other:
      '{{count, number}} unclear dates are kept in their notes',
    date_ambiguous_one: '1 date could be day or month first',
    date_ambiguous_other: '{{count, number}} dates could be day or month first',
    note_truncated_one: '1 note is cut at 5,000 characters',
    note_truncated_other: '{{count, number}} notes are cut at 5,000 characters',
    encoding_assumed_one: 'If letters look wrong, save it as “CSV UTF-8”',
    encoding_assumed_other: 'If letters look wrong, save them as “CSV UTF-8”',
    network_link_skipped_one:
      'It links to an online map. Export it again without “Keep data up to date”.',
    network_link_skipped_other:
      'It links to {{count, number}} other maps. Choose those files, or the whole KMZ.',
    member_unrecognized_one: '1 file inside holds no places',
    member_unrecognized_other: '{{count, number}} files inside hold no places',
    member_unreadable_one:
      '1 file inside couldn’t be read. Unzip it and choose that file to see why.',
    member_unreadable_other:
      '{{count, number}} files inside couldn’t be read. Unzip it and choose them to see why.',
  },
  checkColumns: 'Check columns and dates',
  fileSheetMessage: 'This is how we read it. Tap to change.',
  dateOrder: 'Date order',
  dateOrders: {
    day_first: '01/02 is 1 February',
    month_first: '01/02 is January 2',
  },
  columnNumber: 'Column {{number}}',
  columnRole: '{{name}} holds',
  roles: {
    title: 'Name',
    latitude: 'Latitude',
    longitude: 'Longitude',
    position: 'Coordinates',
    link: 'Link',
    address: 'Address',
    note: 'Note',
    tags: 'Tags',
    date: 'Date',
    extra: 'Add to note',
    ignored: 'Leave out',
  },
  needsBothCoordinates: 'Choose one Latitude and one Longitude, or neither.',
  apply: 'Apply',
  overLimitTitle: 'That’s more than fits.',
  overLimitMessage:
    'You have room for {{count, number}} more of 10,000 private places. Remove a file, or undo an earlier import.',
  confirm_zero: 'Nothing to import',
  confirm_one: 'Import 1 place',
  confirm_other: 'Import {{count, number}} places',
  confirmUnlocated_one: 'Keep 1 to place later',
  confirmUnlocated_other: 'Keep {{count, number}} to place later',
  progress: 'Importing {{done, number}} of {{total, number}}',
  failedTitle: 'The import stopped.',
  failedMessage: '{{reason}} Nothing is added twice when you try again.',

  done_zero: 'Kept for you to place',
  done_one: '1 place imported',
  done_other: '{{count, number}} places imported',
  doneMessage: 'Only you can see them, under Private on My Map.',
  andMore: 'And {{count, number}} more',
  placeAll: 'Place them one by one',
  showOnMap: 'Show on My Map',
  waitingHint: 'They wait here until you place them',

  historyTitle: 'Earlier imports',
  moreImports: 'Show more',
  fileNames_one: '{{name}}',
  fileNames_other: '{{name}} and {{otherCount}} more',
  undo: 'Undo',
  undoImport: 'Undo import',
  undoTitle: 'Undo this import?',
  undoMessage:
    'Its pins are deleted, with any changes and notes that you’ve added. Pins where you’ve checked in stay.',
  undone: 'Import undone',

  allPlacedTitle: 'Everything has a position',
  allPlacedMessage: 'Imported places that we can’t put on the map wait here.',
  discard: 'Remove {{title}}',
  discardTitle: 'Remove this place?',
  discardMessage: '“{{title}}” and its note won’t be added to your map.',
  discardConfirm: 'Remove',
  placementCounter: 'Imported · {{number, number}} of {{total, number}}',
  placementHeading: 'New private pin',
  approximateHint: 'A rough guess. Check the spot.',
  unknownHint: 'The file doesn’t say where this is.',
  skip: 'Skip',
  openLink: 'Open its link',
  openFailed: 'Couldn’t open the link.',
} as const;

export const importErrors = {
  import_format_unsupported:
    'We can’t find places in this kind of file. Use ZIP, CSV, KML, KMZ, GPX or GeoJSON; save a spreadsheet as CSV.',
  import_file_malformed:
    'This file is damaged or has a password. Export or download it again.',
  import_columns_missing:
    'We can’t tell what the columns are. Add a first row with Name, Latitude and Longitude.',
  import_columns_ambiguous:
    'We can’t tell where the position is. Keep one column named Latitude and one named Longitude.',
  import_row_misaligned:
    'A row has more cells than the header, or an open quote. Check for stray commas, or save it again from your spreadsheet app.',
  import_projection_unsupported:
    'Its positions aren’t latitude and longitude. Export it again as WGS 84.',
  import_too_complex:
    'There’s too much packed into this file. Export only your places, or unzip it and choose the files inside.',
  import_too_many_places:
    'This file has more than 10,000 places, the most that an account holds.',
} as const;
