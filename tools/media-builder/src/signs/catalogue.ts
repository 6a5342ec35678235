import type { ColorSchemeName } from './colors';
import type { Drawing } from '../svg/drawing';
import { DEVICES, LEVEL_CROSSING_DEVICES } from './groups/device';
import { DIRECTION_SIGNS } from './groups/direction';
import { FACILITY_SIGNS } from './groups/facility';
import { INFORMATION_SIGNS } from './groups/information';
import { INSTRUCTION_SIGNS } from './groups/instruction';
import { LANE_SIGNS } from './groups/lane';
import { MANDATORY_SIGNS } from './groups/mandatory';
import { MARKINGS } from './groups/marking';
import { PARKING_SIGNS } from './groups/parking';
import { createInheritingPlates, PLATES } from './groups/plate';
import { GUARD_SIGNALS, POLICE_SIGNALS } from './groups/police';
import { PRIORITY_SIGNS } from './groups/priority';
import { PROHIBITORY_SIGNS } from './groups/prohibitory';
import { ROUTE_SIGNS } from './groups/route';
import { SERVICE_SIGNS } from './groups/service';
import { SIGNALS } from './groups/signal';
import { SYMBOLS } from './groups/symbol';
import { TOURIST_SIGNS } from './groups/tourist';
import { WARNING_SIGNS } from './groups/warning';
import type { SignGroup } from './types';

const SIGNS = new Map(
  Object.entries({
    ...WARNING_SIGNS,
    ...PRIORITY_SIGNS,
    ...PROHIBITORY_SIGNS,
    ...PARKING_SIGNS,
    ...MANDATORY_SIGNS,
    ...INSTRUCTION_SIGNS,
    ...DIRECTION_SIGNS,
    ...LANE_SIGNS,
    ...ROUTE_SIGNS,
    ...FACILITY_SIGNS,
    ...SERVICE_SIGNS,
    ...TOURIST_SIGNS,
    ...INFORMATION_SIGNS,
    ...SYMBOLS,
    ...PLATES,
    ...SIGNALS,
    ...MARKINGS,
    ...DEVICES,
    ...LEVEL_CROSSING_DEVICES,
    ...POLICE_SIGNALS,
    ...GUARD_SIGNALS,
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

function findSign(signs: Map<string, SignGroup[string]>, reference: string): Drawing | undefined {
  const sign = signs.get(reference);
  if (sign) {
    return typeof sign === 'function' ? sign() : sign;
  }
  const [, code = '', value = ''] = VALUE_REFERENCE.exec(reference) ?? [];
  const valueSign = signs.get(code);
  return typeof valueSign === 'function' ? valueSign(value.replace('.', ',')) : undefined;
}

/** Draws a code (`B1`), a named variant (`A1-right`) or a sign with a value (`C17-3.5`). */
export function renderSign(reference: string): Drawing {
  const drawing = findSign(SIGNS, reference);
  if (!drawing) {
    throw new Error(
      `Unknown sign "${reference}": ${describeValidReferences(getSignCode(reference))}.`,
    );
  }
  return drawing;
}

/** As `renderSign`, but a plate without colours of its own gets `schemeName`. */
export function renderSignInScheme(reference: string, schemeName: ColorSchemeName): Drawing {
  const plates = new Map(Object.entries(createInheritingPlates(schemeName)));
  return findSign(plates, reference) ?? renderSign(reference);
}
