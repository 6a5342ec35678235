import { z } from 'zod';

import { createScheduleSchema, directionSchema } from './common';

const laneCountSchema = z.int().min(0).max(3);
const roadSideSchema = z.enum(['north', 'south']);
const crossingKindSchema = z.enum([
  'pedestrian',
  'cyclePassage',
  'cycleCrossing',
  'pedestrianAndCyclePassage',
  'pedestrianAndCycleCrossing',
  'none',
]);
const settingSchema = z.enum(['town', 'city', 'country', 'forest']);

const crossSectionSchema = z
  .strictObject({
    lanes: z.union(
      [laneCountSchema.min(1), z.tuple([laneCountSchema, laneCountSchema])],
      'expected 1 to 3, or a pair such as [2, 1]',
    ),
    laneWidth: z.number().min(2).max(7),
    centreLine: z.enum([
      'dashed',
      'warning',
      'solid',
      'solidNear',
      'solidFar',
      'none',
      'barrier',
      'median',
    ]),
    laneLine: z.enum(['dashed', 'solid']),
    shoulder: z.boolean(),
    cycleLane: z.boolean(),
    busLane: z.boolean(),
    gravel: z.boolean(),
    arrows: z.array(
      z.enum(['left', 'straight', 'right', 'straightLeft', 'straightRight', 'leftRight']),
    ),
  })
  .partial();

const armSchema = crossSectionSchema.extend({
  crossing: crossingKindSchema.optional(),
  line: z.enum(['giveWay', 'stop', 'none']).optional(),
  driveway: z.boolean().optional(),
  cycleBox: z.boolean().optional(),
});

const junctionSchema = armSchema.extend({
  type: z.enum(['crossroads', 'tJunction', 'roundabout']),
  setting: settingSchema.default('town'),
  without: directionSchema.optional(),
  cyclePath: z.boolean().default(false),
  cornerRadius: z.number().min(3).max(14).default(4.5),
  north: armSchema.optional(),
  east: armSchema.optional(),
  south: armSchema.optional(),
  west: armSchema.optional(),
});

const roadSchema = crossSectionSchema.extend({
  type: z.enum(['street', 'countryRoad', 'motorway']),
  setting: settingSchema.optional(),
  bend: z.enum(['left', 'right', 'sharpLeft', 'sharpRight']).optional(),
  cyclePath: z.boolean().default(false),
  parking: z.enum(['north', 'south', 'both']).optional(),
  parkedCars: z.partialRecord(roadSideSchema, z.array(z.number())).default({}),
  crossing: crossingKindSchema.optional(),
  crossingX: z.number().default(4),
  busStop: z
    .strictObject({
      x: z.number().default(4),
      side: roadSideSchema.default('south'),
      bay: z.boolean().default(true),
    })
    .optional(),
  railway: z
    .strictObject({
      x: z.number().default(6),
      barriers: z.enum(['none', 'half', 'full']).default('half'),
      lights: z.boolean().default(true),
      state: createScheduleSchema(['open', 'warning', 'closed']).prefault('open'),
    })
    .optional(),
  ramp: z.enum(['entry', 'exit']).optional(),
  laneEndX: z.number().optional(),
});

export const baySchema = z
  .string()
  .regex(/^[NS]([1-9]|1[01])$/, 'expected a bay, N1 to N11 or S1 to S11');

const carParkSchema = z.strictObject({
  type: z.literal('carPark'),
  parkedCars: z.array(baySchema).default([]),
});
const yardSchema = z.strictObject({ type: z.literal('yard') });

export const layoutSchema = z.preprocess(
  (input) => (typeof input === 'string' ? { type: input } : input),
  z.discriminatedUnion('type', [junctionSchema, roadSchema, carParkSchema, yardSchema]),
);

export type Setting = z.infer<typeof settingSchema>;
export type CrossingKind = z.infer<typeof crossingKindSchema>;
export type CrossSectionSpec = z.infer<typeof crossSectionSchema>;
export type ArmSpec = z.infer<typeof armSchema>;
export type JunctionSpec = z.infer<typeof junctionSchema>;
export type RoadSpec = z.infer<typeof roadSchema>;
export type RailwaySpec = NonNullable<RoadSpec['railway']>;
export type CarParkSpec = z.infer<typeof carParkSchema>;
