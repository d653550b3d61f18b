export const saves = {
  added: 'Added to your map',
  removed: 'Removed from your map',
  alreadyVisited: 'You’ve been here, so it’s already on your map.',
  remove: 'Remove {{title}} from your map',
  sectionsLabel: 'My Map sections',
  sections: {
    saved: 'Saved',
    been: 'Been There',
    private: 'Private',
    lists: 'Lists',
    plans: 'Plans',
  },
  usage: '{{used}} of {{limit}}',
  freeSaves: 'free saves',
  privateHint: 'only you can see',
  hidden: 'Hidden by a moderator',
  showAll: 'Show all',
  empty: {
    saved: {
      title: 'Nothing saved yet',
      message: 'Places you want to go to will wait here.',
      action: 'Find places',
    },
    been: {
      title: 'No visits yet',
      message: 'Check in when you’re at a place, and it stays here for good.',
      action: 'Explore the map',
    },
    private: {
      title: 'No private places',
      message: 'Hold the map to pin your hotel, or a tip from a friend.',
      action: 'Add a pin',
    },
    plans: {
      title: 'No plans yet',
      message: 'Ask for a day out, and it waits here, also without signal.',
      action: 'Plan a day',
    },
  },
} as const;

export const saveErrors = {
  save_limit_reached: 'You’ve used all your free saves.',
} as const;
