import { z } from 'zod';

import { COLOR_NAMES } from '../../drawing/colors';

export const DIRECTIONS = ['west', 'north', 'east', 'south'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_ANGLES: Record<Direction, number> = {
  east: 0,
  south: 90,
  west: 180,
  north: -90,
};

/** Returns the direction `quarterTurns` clockwise from `direction`. */
export function rotateDirection(direction: Direction, quarterTurns: number): Direction {
  return DIRECTIONS[(DIRECTIONS.indexOf(direction) + quarterTurns + 4) % 4];
}

export const directionSchema = z.enum(DIRECTIONS);
export const colorSchema = z.enum(COLOR_NAMES);
export const textSchema = z.union([z.string(), z.number()]).transform(String);
export const pointSchema = z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y }));

/** Converts a direction, or degrees clockwise from north, to a pose angle. */
export const headingSchema = z
  .union([directionSchema, z.number()], 'expected north, east, south, west or degrees')
  .transform((heading) => (typeof heading === 'number' ? heading - 90 : DIRECTION_ANGLES[heading]));

export const SPOT_PATTERN = /^([a-zA-Z]+)([+-]\d+(?:\.\d+)?)?$/;
export const spotSchema = z.union(
  [z.number(), z.string().regex(SPOT_PATTERN, 'expected a spot such as line or line-6')],
  'expected a coordinate or a spot such as line-6',
);
export type Spot = z.infer<typeof spotSchema>;

export const positionSchema = z.union(
  [spotSchema, pointSchema],
  'expected a coordinate, a spot such as line-6, or [x, y]',
);

/** Values in ascending order of the second at which each one starts. */
export type Schedule<Value> = { time: number; value: Value }[];

/** Accepts one of `values`, or a map from seconds to them. */
export function createScheduleSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Schedule<Value>> {
  const secondSchema = z.string().regex(/^\d+(\.\d+)?$/);
  return z
    .preprocess(
      (input) => (typeof input === 'object' ? input : { 0: input }),
      z
        .record(secondSchema, z.enum(values))
        .refine((entries) => '0' in entries, 'expected a value for second 0'),
    )
    .transform((entries) =>
      Object.entries(entries)
        .map(([time, value]) => ({ time: Number(time), value: value as Value }))
        .sort((first, second) => first.time - second.time),
    );
}

export function getScheduleEntry<Value>(
  schedule: Schedule<Value>,
  time: number,
): Schedule<Value>[number] {
  return schedule.findLast((entry) => entry.time <= time) ?? schedule[0];
}
