export const onboarding = {
  peopleTitle: 'Follow a few explorers',
  peopleMessage: 'Their places join your map, ringed in their color.',
  noPeopleTitle: 'You’re the first one here',
  noPeopleMessage:
    'Bring a friend along. They can scan this code to follow you.',
  next: 'Next',
  finish: 'Start exploring',
  progress: 'Step {{step}} of {{stepCount}}',
  tour: {
    createPlace: {
      title: 'Leave your mark',
      message:
        'Found somewhere good? Take a photo right there to drop it on the map. Drop enough, and the area turns your color.',
    },
    explore: {
      title: 'See what people share',
      message:
        'Every pin is a real photo from the spot, with notes and songs from people who went. Save the ones you want to try.',
    },
    activeCheckins: {
      title: 'Who’s here now',
      message:
        'When you check in, you can let friends see it for two hours. It stays off until you turn it on.',
    },
  },
  samples: {
    name: 'Mia',
    otherName: 'Theo',
    proof: 'Taken right here',
    note: 'Come just before sunset.',
    song: 'Golden hour',
    hereNow: 'Mia and Theo are here now',
  },
} as const;
