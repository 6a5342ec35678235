export const accountData = {
  title: 'Your data',
  export: {
    title: 'Export my data',
    description: 'A JSON file to save or share',
    pending: 'Collecting your data',
  },
  deletion: {
    title: 'Delete account',
    warning: 'A deleted account cannot be restored.',
    keepCopy: 'Keep a copy first',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Enter your password to delete {{email}}.',
    confirm: 'Delete permanently',
    dismiss: 'Keep my account',
    done: 'Your account has been deleted.',
  },
  consequences: {
    progress: {
      title: 'Your progress is erased',
      detail: 'Results, checklist, feedback and private driving. Open battles end.',
    },
    bookings: {
      title: 'Booked lessons are cancelled',
      detail: 'Your instructor is told. Call the school about a lesson within 24 hours.',
    },
    access: {
      title: 'Full access ends',
      detail: 'A used access code does not work on a new account.',
    },
    schedule: {
      title: 'Your schedule is cleared',
      detail: 'Booked students are told. They keep the feedback that you have written.',
    },
    school: {
      title: 'The school remains',
      detail: 'If you are its only admin, invite another one first.',
    },
    messages: {
      title: 'Chats and photos are erased',
      detail: 'The conversations also disappear for the people you wrote to.',
    },
    forum: {
      title: 'Forum posts become anonymous',
      detail: 'Their text stays, without your username and photos.',
    },
  },
};
