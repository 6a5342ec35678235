export const home = {
  greeting: 'Hi, {{name}}',
  metrics: { chapters: 'Chapters', lessons: 'Lessons', private: 'Private', booked: 'Booked' },
  countdown: {
    now: 'Now',
    minutes: 'In {{minutes}} min',
    days: 'In {{days}} days',
  },
  lessonsFailed: 'Your lessons could not be loaded',
  nextStep: 'Next step: {{title}}',
  ownStep: 'Tick it off when you have done it',
  checklistHint: 'Every step to your licence',
};
