export const invitation = {
  link: 'I have an invitation',
  title: 'Invitation',
  heading: 'Join your school’s staff',
  subtitle: 'For instructors and admins. Enter the code that your school e-mailed you.',
  code: 'Invitation code',
  codeHint: 'Students do not need an invitation.',
  newAccount: 'Create your account for {{email}}.',
  existingAccount:
    'Your account {{email}} becomes a staff account. If you are a student at a school, you leave it.',
  nameHint: 'Students see it when they book.',
  usernameHint: 'Shown in the forum. No spaces.',
  accept: 'Accept invitation',
};
