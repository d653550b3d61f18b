export const safety = {
  report: 'Report',
  reportTitles: {
    user: 'Report this person',
    place: 'Report this place',
    photo: 'Report this photo',
    note: 'Report this note',
    song: 'Report this song',
    message: 'Report this message',
  },
  reportMessage: 'What’s wrong? They won’t learn who reported it.',
  reason: 'Reason',
  reasons: {
    spam: 'Spam or advertising',
    harassment: 'Harassment or hate',
    explicit: 'Nudity or violence',
    dangerous: 'Dangerous or illegal',
    privacy: 'Shows a private home or person',
    misleading: 'Fake or misleading',
    other: 'Something else',
  },
  comment: 'Add details (optional)',
  sendReport: 'Send report',
  reportSent: 'Thanks. We’ll look into it.',
  block: 'Block',
  blockTitle: 'Block @{{username}}?',
  blockMessage:
    'You’ll stop following each other and won’t see each other’s profile, places, notes, meetups or messages. They won’t be told.',
  blocked: '@{{username}} is blocked',
  privacySettings: 'Privacy',
  blockList: 'Blocked people',
  blockListEmptyTitle: 'You haven’t blocked anyone',
  blockListEmptyMessage:
    'To block someone, open their profile and tap the three dots.',
  unblock: 'Unblock',
  unblockTitle: 'Unblock @{{username}}?',
  unblockMessage:
    'You’ll be able to see and write to each other again. They won’t be told.',
} as const;
