export const auth = {
  expiredTitle: 'Your session has ended.',
  expiredMessage: 'Sign in again, and whatever was waiting will be sent.',
  headline: 'Places worth\ngoing out for.',
  tagline:
    'Every pin is a photo someone took right there. No ads, no sponsored pins.',
  email: 'Your email',
  emailInvalid: 'That doesn’t look like an email address.',
  sendCode: 'Send me a code',
  consent: 'By continuing you accept the',
  terms: 'Terms',
  privacy: 'Privacy Policy',
  codeTitle: 'Check your email',
  codeMessage: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  code: '6-digit code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendCountdown: 'Send a new code in {{time}}',
  resent: 'A new code is on its way',
  wrongCode_one: 'That code isn’t right. 1 attempt left.',
  wrongCode_other: 'That code isn’t right. {{count}} attempts left.',
  noAttemptsLeft:
    'No attempts are left for that code. Send yourself a new one.',
  tooManyAttempts: 'Too many wrong codes. Try again in {{time}}.',
  tooManyCodes: 'We can’t send another code yet. Try again in {{time}}.',
  seconds: '{{seconds}} s',
  usernameTitle: 'Pick your username',
  usernameMessage:
    'It appears on the places you drop, and friends find you by it.',
  username: 'Username',
  usernameRule: '3 to 20 letters (a–z), numbers or underscores.',
  useAnotherEmail: 'Use another email',
  locationTitle: 'See what’s around you',
  locationMessage: 'Hereabouts uses your location only while the app is open.',
  locationNearby: 'Find places nearby',
  locationProof: 'Prove that a photo was taken on the spot',
  locationPrivacy: 'Nobody sees where you are unless you share it',
} as const;

export const authErrors = {
  code_invalid: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code no longer works. Send yourself a new one.',
  email_undeliverable: 'We can’t deliver mail there. Check the address.',
  account_suspended:
    'This account is suspended. Contact us if you think that’s a mistake.',
  username_taken: 'That username is taken. Try another.',
} as const;
