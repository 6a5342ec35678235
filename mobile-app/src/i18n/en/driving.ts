export const driving = {
  tabs: { Lessons: 'Lessons', Skills: 'Skills', PrivateDriving: 'Private', Checklist: 'Checklist' },
  school: {
    title: 'Your school',
    phone: 'Phone',
    call: 'Call {{phone}}',
    callFailed: 'This device cannot make calls. The number is {{phone}}.',
    mailFailed: 'No e-mail app is set up. The address is {{email}}.',
    openingHours: 'Opening hours',
    instructors: 'Instructors',
    enrolment: 'Your enrolment',
    change: 'Change school',
    leave: {
      action: 'Leave school',
      title: 'Leave this school?',
      message:
        'Your upcoming lessons are cancelled, and the school no longer sees your progress. You keep your access to the course.',
      done: 'You have left {{school}}',
      refusedTitle: 'Call the school first',
      refusedMessage:
        'You have a lesson in less than 24 hours. Cancel it by calling {{phone}}, and then you can leave the school.',
    },
    withdraw: {
      action: 'Withdraw request',
      title: 'Withdraw your request?',
      message: 'You can ask to join this school or another one at any time.',
      done: 'Your request to {{school}} is withdrawn',
    },
  },
};
