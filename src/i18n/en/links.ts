export const links = {
  share: 'Share link',
  inviteByLink: 'Invite by link',
  copy: 'Copy link',
  copied: 'Link copied',
  messages: {
    place: '{{title}}, on Hereabouts:',
    list: 'Join my list “{{title}}” on Hereabouts:',
    meetup: 'Come to “{{title}}”:',
    plan: 'My plan for {{title}}:',
    user: '@{{title}} is worth following on Hereabouts:',
    ownProfile:
      'Be my friend on Hereabouts, a map of places worth going out for:',
  },

  pendingTitle: 'Your link is waiting.',
  pendingMessage: 'It opens once you’ve signed in or made an account.',
  unavailableTitle: 'This link is not available',
  unavailableMessage:
    'It may be incomplete or turned off, or what it showed is gone. Ask for a new one.',

  invitedBy: '{{name}} invited you',
  sharedBy: '{{name}} shared a plan',
  planTitle_one: '{{count}} day in {{city}}',
  planTitle_other: '{{count}} days in {{city}}',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  moreCount_one: 'And {{count}} more place',
  moreCount_other: 'And {{count}} more places',
  day: 'Day {{number}}',
  stay: 'stay {{duration}}',
  until: 'Until {{time}}',
  closed: {
    cancelled: 'This meetup was cancelled',
    ended: 'This meetup has ended',
  },
  accept: { list: 'Join list', meetup: 'I’m going', user: 'Become friends' },
  consequences: {
    list: 'Its members will see your name, and you can add places and vote.',
    meetup: 'You’ll join its chat, and the others who go will see your name.',
    user: 'You’ll follow each other, and see check-ins shared with friends.',
  },

  ownLinks: 'Your links',
  ownLinksHint: 'Anyone who has a link can use it, until you turn it off.',
  emptyTitle: 'No links yet',
  emptyMessage:
    'Share a place, list, plan, meetup or your profile, and its link shows here.',
  types: {
    place: 'Place',
    list: 'List',
    meetup: 'Meetup',
    plan: 'Plan',
    user: 'Profile',
  },
  targetGone: 'Not available now',
  revoke: 'Turn off link',
  revokeTitle: 'Turn off this link?',
  revokeMessage:
    'It stops working for everyone who has it. People who already joined stay.',
  revokeProfileMessage:
    'It stops working for everyone who has it, and your QR code changes. Your friends stay.',
  revoked: 'Link turned off',
} as const;
