export const privateZones = {
  title: 'Private zones',
  emptyTitle: 'Keep home off the map',
  explanation:
    'Inside a private zone, a new place starts as “Only me”. Zones stay on this phone, and are cleared when you sign out.',
  add: 'Add a zone',
  addTitle: 'New zone',
  editTitle: 'Private zone',
  within: 'Within {{radius}}',
  home: 'Home',
  unnamed: 'Private zone',
  dragHint: 'Move the map until the circle covers the spot.',
  name: 'Name',
  radius: 'Size',
  save: 'Save zone',
  delete: 'Delete zone',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'New places there will start as public again.',
  homeQuestionTitle: 'Is this your home?',
  homeQuestionMessage:
    'A public place shows everyone this exact spot, with your name. We only ask once, and Settings has your private zones.',
  homeYes: 'Yes, keep it private',
  homeNo: 'No, drop it',
} as const;
