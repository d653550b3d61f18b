const terms = {
  title: 'Terms of Use',
  summary: 'Share real places, and treat the people here well.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You must be at least 13, or older where your country requires it. Keep your email account safe: whoever can read it can sign in as you.',
      ],
    },
    {
      heading: 'What you share',
      paragraphs: [
        'Your photos and words stay yours. You allow us to store them and show them in Hereabouts to the people you share them with, until you delete them.',
        'Share only what you have the right to share. A public place must be one that others may lawfully visit.',
      ],
    },
    {
      heading: 'What isn’t allowed',
      paragraphs: [
        'We don’t tolerate harassment, hate, threats, nudity, violence or anything illegal.',
        'Don’t advertise, pose as someone else, fake your location, or show a private home or person without consent.',
      ],
    },
    {
      heading: 'Reports and blocking',
      paragraphs: [
        'You can report any person, place, photo, note, song or message, and block anyone. We review reports, hide what breaks these terms and suspend accounts that do. If you think we got it wrong, write to us.',
      ],
    },
    {
      heading: 'Going out',
      paragraphs: [
        'Places and meetups come from other people, and travel times are estimates. We don’t check that a place is open or safe. Use your own judgment, above all when you meet someone new.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Unlimited saves are a one-time purchase through your app store, for one account. The store handles payment and refunds.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account in Settings at any time. Hereabouts is provided as it is, and these terms don’t limit the rights that the law gives you.',
      ],
    },
  ],
} as const;

const privacy = {
  title: 'Privacy Policy',
  summary: 'No ads, no selling of data, and no location in the background.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'We store your email address and a hash of it, your username, name, photo, color and settings, your sign-in sessions, and an identifier of this phone for notifications. Other people never see your email address.',
        'To limit abuse we count recent requests, under a hash of your account, email address or IP address.',
        'Your name, photo, public places, badges, areas, followers and the people you follow can be seen by everyone who is signed in, unless one of you has blocked the other.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'The app reads your location only while it is open. A public place shows everyone where and when its photo was taken.',
        'We store the position of each check-in, and never show it to anyone. Friends see that you’re at a place for two hours, and only if you turn that on when you check in.',
        'For notifications we keep your time zone and your last position, rounded to about a kilometer.',
      ],
    },
    {
      heading: 'Photos',
      paragraphs: [
        'We store your photos without their metadata. Except for a profile photo, we keep the position and time that a photo held, to check it against the place.',
        'A check-in photo appears on its place with your name and the date. The photos of private places and seals are shown to you alone.',
      ],
    },
    {
      heading: 'What you do here',
      paragraphs: [
        'We store your places, loves, saves, check-ins, notes, reactions, songs, follows, lists, votes, meetups, plans with the request you typed, messages, notifications, blocks and reports. Saves, Been There, plans and private places are yours alone.',
        'Notes and songs on a public place, and the meetups you host, show your name to everyone. When you join a meetup, your friends and its other attendees see it. A list is shown to its members only.',
        'Messages are shown only to the people in the chat. They aren’t end-to-end encrypted.',
        'We record which profiles you open. Their owners learn how many people looked, never who.',
        'When something is reported, our moderators see it and we keep a copy of its text with the report.',
      ],
    },
    {
      heading: 'Contacts',
      paragraphs: [
        'If you ask to match your contacts, the app sends us a hash (a scrambled form) of each email address. We compare them and store none. Names and phone numbers never leave your phone.',
        'Others can find you this way only while “Let contacts find me” is on.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        'Your phone’s map provider, Apple or Google, draws the map and so learns which area you look at. On Android, Google’s code scanner may send Google usage statistics.',
        'Your app store handles purchases; we keep a record of yours and never see your card. A mail server delivers your sign-in code. Playing a song contacts the site that its link names.',
      ],
    },
    {
      heading: 'Copying and deleting your data',
      paragraphs: [
        'You can export your data in Settings. We keep it until you delete it.',
        'Deleting a place removes its title, position, photos and notes. A blank record with its category and date stays until you delete your account, and nobody is shown it.',
        'Deleting your account in Settings removes your records and photos. A list that you share passes to another member, and the title and chat of a meetup you hosted stay for the others, without your messages.',
        'Signing out clears what the app stored on this phone.',
      ],
    },
  ],
} as const;

const credits = {
  title: 'Credits',
  summary: 'Hereabouts is built on other people’s open work.',
  sections: [
    {
      heading: 'City names and time zones',
      paragraphs: [
        'Town names are from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 license (creativecommons.org/licenses/by/4.0).',
        'Time zone boundaries are from Timezone Boundary Builder, © OpenStreetMap contributors, under the Open Database License (opendatacommons.org/licenses/odbl).',
      ],
    },
    {
      heading: 'Typeface',
      paragraphs: [
        'Plus Jakarta Sans, by the Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1.',
      ],
    },
    {
      heading: 'Icons',
      paragraphs: ['Ionicons, by Ionic, under the MIT license.'],
    },
  ],
} as const;

export const legal = {
  about: 'About',
  contact: 'Contact us',
  addressCopied: 'Email address copied',
  terms,
  privacy,
  credits,
} as const;
