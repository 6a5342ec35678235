import type { NotificationKind } from '../../services/api/generated';

export const notifications = {
  title: 'Notifications',
  channelName: 'Lessons, messages and battles',
  unread: 'New',
  markAllRead: 'Mark all as read',
  unknownActor: 'Someone',
  empty: {
    title: 'Nothing new',
    message: 'Bookings, feedback and other news will show up here.',
  },
  unknownKind: {
    title: 'News in Milstolpe',
    body: 'Update the app to see it.',
  },
  kinds: {
    link_requested: {
      title: 'New student request',
      body: '{{name}} wants to join your school.',
    },
    link_approved: {
      title: 'You are in',
      body: '{{school}} has approved you. Now you can book lessons.',
    },
    link_rejected: {
      title: 'Request declined',
      body: '{{school}} declined your request. You can choose another school.',
    },
    link_ended: {
      title: 'No longer a student',
      body: 'You are no longer a student at {{school}}.',
    },
    chat_message: {
      title: 'New message',
      body: '{{name}} sent you a message.',
    },
    lesson_booked: {
      title: 'Lesson booked',
      body: '{{name}} booked a lesson on {{start}}.',
    },
    lesson_cancelled: {
      title: 'Lesson cancelled',
      body: '{{name}} cancelled the lesson on {{start}}.',
    },
    lesson_moved: {
      title: 'Lesson moved',
      body: 'The lesson on {{previousStart}} is now on {{start}}.',
    },
    lesson_feedback: {
      title: 'New feedback',
      body: '{{name}} wrote about your lesson on {{start}}.',
    },
    slot_opened: {
      title: 'A lesson opened up',
      body: 'You can now book {{start}}.',
    },
  } satisfies Record<NotificationKind, { title: string; body: string }>,
};
