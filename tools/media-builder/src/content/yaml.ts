import { existsSync, readFileSync } from 'node:fs';

import { parse } from 'yaml';
import type { z } from 'zod';

/** Returns undefined for a file that is missing or empty. */
export function readYamlFile(file: string): unknown {
  return existsSync(file) ? (parse(readFileSync(file, 'utf8'), { merge: true }) ?? undefined) : undefined;
}

/** Throws an error with one line per issue, each naming the path of the invalid value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {return result.data;}
  throw new Error(result.error.issues.map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message)).join('\n'));
}

export function isMapping(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns every string that `input` holds under one of `keys`, at any depth. */
export function findStrings(input: unknown, keys: string[]): string[] {
  if (typeof input !== 'object' || input === null) {return [];}
  return Object.entries(input).flatMap(([key, value]) => (typeof value === 'string' && keys.includes(key) ? [value] : findStrings(value, keys)));
}
