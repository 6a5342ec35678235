import { z } from 'zod';

import {
  ROAD_USER_TYPES,
  TRAILER_TYPES,
  type RoadUserType,
  type TrailerType,
} from '../road-user-types';
import {
  colorSchema,
  createScheduleSchema,
  directionSchema,
  headingSchema,
  pointSchema,
  positionSchema,
  spotSchema,
} from './common';
import { baySchema } from './layout';

const laneSchema = z.union(
  [z.string(), z.number()],
  'expected a lane name or metres right of the centre line',
);
const secondsSchema = z.number().min(0).max(25);
const speedSchema = z
  .number()
  .min(0)
  .max(25, 'expected metres per second of film (at most 25), not km/h');

const MANOEUVRE_KEYS = [
  'stop',
  'lane',
  'uTurn',
  'turn',
  'forward',
  'via',
  'park',
  'leave',
] as const;

const stepSchema = z
  .strictObject({
    at: spotSchema,
    speed: speedSchema.positive('expected a speed above 0; use stop to stand still'),
    stop: spotSchema,
    until: secondsSchema,
    wait: secondsSchema,
    hard: z.boolean(),
    lane: laneSchema,
    over: z.number().positive(),
    uTurn: laneSchema,
    turn: z.enum(['left', 'right']),
    radius: z.number().positive(),
    angle: z.number().positive(),
    forward: z.number().positive(),
    reverse: z.number().positive(),
    backwards: z.boolean(),
    via: z.array(pointSchema).min(1),
    park: baySchema,
    leave: z.enum(['east', 'west']),
    skid: z.number(),
  })
  .partial()
  .refine(
    (step) => MANOEUVRE_KEYS.filter((key) => key in step).length <= 1,
    `expected at most one of ${MANOEUVRE_KEYS.join(', ')} in a step`,
  )
  .refine(
    (step) => 'stop' in step || !('until' in step || 'wait' in step),
    'until and wait need stop',
  )
  .refine(
    (step) => !step.backwards || 'turn' in step || 'park' in step,
    'backwards needs turn or park',
  )
  .refine(
    (step) => !step.reverse || MANOEUVRE_KEYS.every((key) => key === 'lane' || !(key in step)),
    'reverse combines only with lane',
  );

export const roadUserSchema = z
  .strictObject({
    type: z.enum(Object.keys(ROAD_USER_TYPES) as RoadUserType[]).default('car'),
    trailer: z.enum(Object.keys(TRAILER_TYPES) as TrailerType[]).optional(),
    color: colorSchema.optional(),
    from: directionSchema.optional(),
    to: directionSchema.optional(),
    cross: z.union([directionSchema, z.number()], 'expected an arm or an x coordinate').optional(),
    lane: laneSchema.optional(),
    exitLane: laneSchema.optional(),
    bay: baySchema.optional(),
    at: positionSchema.optional(),
    heading: headingSchema.optional(),
    speed: speedSchema.optional(),
    start: secondsSchema.default(0),
    steps: z.array(stepSchema).default([]),
    route: z
      .union([z.boolean(), z.number().positive()], 'expected true, false or metres')
      .optional(),
    indicator: createScheduleSchema(['auto', 'off', 'left', 'right', 'hazard']).prefault('auto'),
    brakeLights: createScheduleSchema(['auto', 'on', 'off']).prefault('auto'),
    lights: createScheduleSchema(['auto', 'off', 'parking', 'dipped', 'main']).prefault('auto'),
    beacon: z.boolean().default(true),
    reflector: z.boolean().default(false),
    door: createScheduleSchema(['closed', 'left', 'right']).prefault('closed'),
    arms: createScheduleSchema(['down', 'out', 'up']).prefault('down'),
  })
  .refine(
    (user) => [user.from, user.bay, typeof user.at === 'object'].filter(Boolean).length === 1,
    'expected exactly one of from, bay and at: [x, y]',
  )
  .refine(
    (user) => !user.from || user.heading === undefined,
    'heading cannot be combined with from',
  )
  .refine(
    (user) => user.from || [user.to, user.lane, user.cross].every((value) => value === undefined),
    'to, lane and cross need from',
  );

export type Lane = z.infer<typeof laneSchema>;
export type Step = z.infer<typeof stepSchema>;
export type RoadUserSpec = z.infer<typeof roadUserSchema>;
