export const settings = {
  title: 'Settings',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your places stay safe. What’s stored on this phone is cleared.',
  signOutPending_one: '{{count}} place hasn’t been sent yet and will be lost.',
  signOutPending_other:
    '{{count}} places haven’t been sent yet and will be lost.',
} as const;
