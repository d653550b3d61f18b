export const placePicker = {
  search: 'Search places',
  source: 'Places to choose from',
  nearby: 'Nearby',
  saved: 'Saved',
  been: 'Been there',
  own: 'Mine',
  list: 'List',
  private: 'Private',
  select: 'Select places',
  add_one: 'Add {{count}} place',
  add_other: 'Add {{count}} places',
  emptyTitle: 'No places here yet',
  emptyMessage:
    'Your own and saved places have their own tabs. You can also search by name.',
  noMatchTitle: 'No place by that name',
  noMatchMessage: 'Check the spelling, or try fewer words.',
} as const;
