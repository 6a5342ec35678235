import type { Category, GrantRead } from '../services/api/generated';

/** The category's grant that lasts longest. A grant is valid through the day `validUntil`. */
export function findValidGrant(
  grants: GrantRead[],
  category: Category | null,
  today: string,
): GrantRead | undefined {
  return grants
    .filter((grant) => grant.category === category && grant.validUntil >= today)
    .sort((first, second) => Date.parse(second.validUntil) - Date.parse(first.validUntil))[0];
}
