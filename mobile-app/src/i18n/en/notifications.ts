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
    forum_reply: {
      title: 'New reply',
      body: '{{name}} replied in a thread where you have posted.',
    },
    post_hidden: {
      title: 'Your post is hidden',
      body: 'Several users reported it. A moderator will review it.',
    },
    post_restored: {
      title: 'Your post is visible again',
      body: 'A moderator has reviewed and restored it.',
    },
    post_removed: {
      title: 'Your post was removed',
      body: 'A moderator found that it does not belong in the forum.',
    },
    forum_suspended: {
      title: 'Suspended from the forum',
      body: 'You can read the forum, but not post in it.',
    },
    forum_reinstated: {
      title: 'Welcome back to the forum',
      body: 'You can post again.',
    },
    battle_invitation: {
      title: 'You have been challenged',
      body: '{{name}} wants a battle. You have 24 hours.',
    },
    battle_accepted: {
      title: 'The battle is on',
      body: '{{name}} accepted your challenge.',
    },
    battle_declined: {
      title: 'Challenge declined',
      body: '{{name}} declined your challenge.',
    },
    battle_finished: {
      title: 'The battle is decided',
      body: 'See how it went against {{name}}.',
    },
    battle_expired: {
      title: 'No result',
      body: 'Your battle against {{name}} ended without a result.',
    },
  } satisfies Record<NotificationKind, { title: string; body: string }>,
};
