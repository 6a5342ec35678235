import type { SchoolLinkRead } from '../services/api/generated';

export function getLinkState(link: SchoolLinkRead | null): 'noSchool' | 'pending' | 'active' {
  return !link || link.status === 'ended' ? 'noSchool' : link.status;
}
