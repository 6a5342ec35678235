export const auth = {
  onboardingStep: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    tagline:
      'Theory, tests and driving lessons. Every step to your licence, together with your traffic school.',
    start: 'Start for free',
  },
  fields: {
    name: 'Full name',
    username: 'Username',
    usernameHint: 'Shown in the forum and in battles. No spaces.',
    email: 'E-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters.',
  },
  signUp: {
    header: 'New account',
    title: 'Who are you?',
    subtitle: 'Only your traffic school sees your name.',
    submit: 'Create account',
  },
  signIn: {
    title: 'Sign in',
    heading: 'Welcome back',
    subtitle: 'For students, instructors and schools.',
  },
  forgotPassword: {
    title: 'Forgot your password?',
    heading: 'Get a code by e-mail',
    subtitle: 'With the code you can choose a new password.',
    submit: 'Send code',
  },
  resetPassword: {
    title: 'Reset password',
    heading: 'Check your e-mail',
    subtitle: 'If {{email}} has an account, we have sent a six-digit code there.',
    code: 'Code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    submit: 'Save and sign in',
  },
  categoryPick: {
    title: 'What will you drive?',
    subtitle: 'You can change this later in Profile.',
    minimumAge: 'From age {{age}}',
  },
  schoolPick: {
    header: 'Choose a school',
    title: 'Find your school',
    subtitle: 'It gives you lessons and full access.',
    search: 'Search by name or town',
    skip: 'Skip for now',
    current: 'Your school',
    explanation:
      'Once the school approves you, you can book lessons and chat with its instructors. They will see your checklist, self-assessments, private driving and test results.',
    leaveWarning:
      'You will leave {{school}}, and your upcoming lessons there are cancelled. You keep your access to the course.',
    confirm: 'Ask to join',
    requested: 'Your request has been sent to {{school}}.',
    empty: {
      title: 'No school found',
      message: 'Check the spelling, or search for a town near you.',
    },
  },
};
