export const access = {
  trial: 'Free trial',
  expired: 'Your access has expired',
  trialMessage: 'Unlock the whole course with a code from your traffic school.',
  validUntil: 'Full access until {{date}}',
  unlockTitle: 'Unlock through your school',
  unlockMessage:
    'Your traffic school gives you a code that opens every chapter and the Final test.',
  enterCode: 'Enter access code',
  chooseSchool: 'Choose a school',
  contactSchool: 'Contact your school',
  benefits: {
    chapters: 'Every chapter, film and exercise',
    questions: 'All questions, with explanations',
    tests: 'Final tests and custom tests',
  },
  redeem: {
    title: 'Full access',
    heading: 'Unlock the whole course',
    subtitle: 'You buy the code at your traffic school.',
    code: 'Access code',
    codeHint: '10 letters and digits. Spaces and hyphens do not matter.',
    submit: 'Unlock',
    unknownCode: 'We cannot find this code. Check each character.',
    otherCategory:
      'This code is for {{category}}. Change your licence category in Profile and enter it again.',
    successTitle: 'Everything is unlocked',
    successMessage: 'You have the whole course until {{date}}. Good luck!',
  },
};
