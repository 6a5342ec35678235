import type { ReplyRead, ThreadRead } from '../services/api/generated';

export type Post = ThreadRead | ReplyRead;

/** Sent as a report's `reason`, which moderators read. */
export const REPORT_REASONS = ['spam', 'abuse', 'privacy', 'misleading', 'other'] as const;

export function isThread(post: Post): post is ThreadRead {
  return 'title' in post;
}
