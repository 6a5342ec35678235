import type { NotificationRead } from '../services/api/generated';

/** What a tap on a notification opens. */
export type NotificationSubject = Pick<NotificationRead, 'kind' | 'subjectId'>;
