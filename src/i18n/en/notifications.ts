export const notifications = {
  title: 'Notifications',
  buttonUnread: 'Notifications, new',
  channelName: 'Activity',
  settings: 'Notification settings',
  sections: { new: 'New', earlier: 'Earlier' },
  emptyTitle: 'Nothing new yet',
  emptyMessage:
    'When someone saves your place, reacts to your note or takes your area, you’ll see it here.',
  emptyAction: 'Drop a place',
  titles: {
    trending: 'Trending near you',
    weekend: 'An idea for your weekend',
    saved_one: 'Someone saved your place',
    saved_other: '{{count}} people saved your place',
    reaction_one: '{{name}} reacted to your note',
    reaction_other: '{{count}} new reactions to your notes',
    areaTaken: '{{name}} took your area',
    profileView_one: 'Someone viewed your profile',
    profileView_other: 'Your profile was viewed {{count}} times',
  },
  someone: 'Someone',
  areaIn: 'In {{city}}',
  profileViewBody: 'See what they saw',
  permission: {
    title: 'Know when your area is taken',
    message: 'At most 3 alerts a week, and never at night.',
    turnOn: 'Turn on alerts',
    offTitle: 'Alerts are off on this phone.',
  },
  limits:
    'At most 3 alerts a week, never between 22:00 and 08:00, and only while the app is open. The rest wait in your inbox.',
  types: {
    trending: 'Trending nearby',
    weekend: 'Weekend ideas',
    saved_your_place: 'Saves of your places',
    note_reaction: 'Reactions to your notes',
    area_taken: 'Your area is taken',
    profile_view: 'Profile views',
  },
} as const;

export const notificationErrors = {} as const;
