export const discover = {
  title: 'Discover',
  search: 'Search',
  friends: 'Friends',
  add: 'Add to my map',
  saved: 'On your map',
  been: 'Been there',
  lovedBy: '{{name}} loves it',
  openProfile: 'Open @{{username}}’s profile',
  emptyTitle: 'Nothing new to discover',
  emptyMessage:
    'Places that other people drop show up here. Know a good one yourself?',
  emptyAction: 'Drop a place',
  locationTitle: 'Location is off.',
  locationMessage: 'Turn it on to see what’s near you first.',
  locationAction: 'Turn on',
} as const;
