export const blocking = {
  title: 'Blocked users',
  block: 'Block {{name}}',
  hint: 'Hides posts and stops challenges',
  confirmTitle: 'Block this user?',
  confirmMessage:
    'You and {{name}} will not see each other’s forum posts, and cannot challenge each other. They are not notified. You can undo this in your profile.',
  confirm: 'Block',
  blocked: '{{name}} is blocked',
  since: 'Since {{date}}',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  unblocked: '{{name}} is no longer blocked',
  explanation: 'You do not see each other’s forum posts, and cannot challenge each other.',
  empty: {
    title: 'Nobody is blocked',
    message: 'If someone bothers you, block them from one of their posts or from a battle.',
  },
};
