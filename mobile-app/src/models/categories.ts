import type { Category } from '../services/api/generated';

export const CATEGORIES: readonly Category[] = ['car', 'truck', 'motorcycle', 'moped'];

export const LICENCE_BY_CATEGORY: Record<Category, { code: string; minimumAge: number }> = {
  car: { code: 'B', minimumAge: 18 },
  truck: { code: 'C', minimumAge: 21 },
  motorcycle: { code: 'A', minimumAge: 16 },
  moped: { code: 'AM', minimumAge: 15 },
};

/** Only an authorised trainer may supervise moped practice. */
export function allowsPrivateDriving(category: Category): boolean {
  return category !== 'moped';
}
