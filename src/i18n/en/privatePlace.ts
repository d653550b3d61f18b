export const privatePlace = {
  title: 'Name',
  note: 'Add a note or #tags (optional)',
  onlyYou: 'Only you',
  distance: '{{distance}} from you',
  dragHint: 'Drag to the spot',
  moveFirst: 'Move the map to the spot',
  save: 'Save pin',
  search: 'Find the spot',
  searchField: 'Town, map link or coordinates',
  goToPosition: 'Go to this spot',
  approximate: 'Approximate',
  unresolvedTitle: 'This doesn’t say where it is.',
  unresolvedMessage:
    'Open it in your maps app, hold the spot, and copy its coordinates.',
  noCity: 'No town by that name.',
} as const;

export const privatePlaceErrors = {
  private_place_limit_reached:
    'You’ve reached 10,000 private places. Delete some, or undo an import.',
  place_not_movable: 'A public place stays where its photo was taken.',
} as const;
