import type { Drawing } from '../svg/drawing';
import { PRIORITY_SIGNS } from './groups/priority';
import { WARNING_SIGNS } from './groups/warning';

const SIGNS = new Map(
  Object.entries({
    ...WARNING_SIGNS,
    ...PRIORITY_SIGNS,
  }),
);

const VALUE_REFERENCE = /^(\w+)-(\d{1,4}(?:\.\d{1,2})?)$/;

/** Returns the code of a sign reference: `C31` for `C31-70`. */
export function getSignCode(reference: string): string {
  return reference.replace(/-.*/, '');
}

/** Returns every catalogue code and named variant. */
export function listSignReferences(): string[] {
  return [...SIGNS.keys()];
}

export function listSignCodes(): string[] {
  return [...new Set(listSignReferences().map(getSignCode))];
}

function describeValidReferences(code: string): string {
  if (!SIGNS.has(code)) {
    return `the catalogue has no code "${code}"`;
  }
  const references = listSignReferences().filter((reference) => getSignCode(reference) === code);
  if (typeof SIGNS.get(code) === 'function') {
    references.push(`${code}-<number>`);
  }
  return `expected one of ${references.join(', ')}`;
}

/** Draws a code (`B1`), a named variant (`A1-right`) or a sign with a value (`C17-3.5`). */
export function renderSign(reference: string): Drawing {
  const sign = SIGNS.get(reference);
  if (sign) {
    return typeof sign === 'function' ? sign() : sign;
  }
  const [, code = '', value = ''] = VALUE_REFERENCE.exec(reference) ?? [];
  const valueSign = SIGNS.get(code);
  if (typeof valueSign === 'function') {
    return valueSign(value.replace('.', ','));
  }
  throw new Error(
    `Unknown sign "${reference}": ${describeValidReferences(getSignCode(reference))}.`,
  );
}
