import { z } from 'zod';

import {
  colorSchema,
  createScheduleSchema,
  directionSchema,
  headingSchema,
  pointSchema,
  positionSchema,
  textSchema,
} from './common';
import { layoutSchema } from './layout';
import { roadUserSchema } from './road-user';

const postShape = {
  for: directionSchema,
  at: positionSchema.optional(),
  exit: z.boolean().optional(),
  side: z.enum(['right', 'left']).optional(),
};

const signSchema = z.strictObject({
  ...postShape,
  sign: z.preprocess(
    (input) => (typeof input === 'string' ? [input] : input),
    z.array(z.string()).min(1),
  ),
});

const signalSchema = z.strictObject({
  ...postShape,
  light: createScheduleSchema(['red', 'redYellow', 'green', 'yellow', 'flashingYellow', 'off']),
  kind: z.enum(['vehicle', 'pedestrian', 'cycle']).default('vehicle'),
  arrow: z.enum(['left', 'straight', 'right']).optional(),
  extraArrow: z.enum(['left', 'right']).optional(),
});

const propSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.enum([
      'cone',
      'warningTriangle',
      'tree',
      'bush',
      'house',
      'skip',
      'pothole',
      'manhole',
      'box',
    ]),
    at: pointSchema,
  }),
  z.strictObject({
    type: z.enum([
      'cones',
      'hedge',
      'fence',
      'guardRail',
      'barrier',
      'snowbank',
      'skidMarks',
      'bump',
      'solidLine',
      'dashedLine',
      'yellowLine',
      'dashedYellowLine',
    ]),
    from: pointSchema,
    to: pointSchema,
  }),
  z.strictObject({
    type: z.enum([
      'puddle',
      'ice',
      'gravel',
      'leaves',
      'oil',
      'slush',
      'shade',
      'roadworks',
      'island',
      'hatching',
      'asphalt',
      'building',
      'water',
      'tunnel',
    ]),
    at: pointSchema,
    size: z.tuple([z.number().positive(), z.number().positive()]).default([5, 2.5]),
  }),
  z.strictObject({
    type: z.literal('roadText'),
    at: pointSchema,
    text: textSchema,
    heading: headingSchema.prefault('east'),
  }),
]);

const anchorSchema = z.union([z.string(), pointSchema], 'expected a road user id or [x, y]');
const annotationShape = {
  color: colorSchema.optional(),
  show: z.tuple([z.number(), z.number()]).optional(),
};

const annotationSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...annotationShape,
    type: z.literal('zone'),
    from: pointSchema,
    to: pointSchema,
    text: textSchema.optional(),
  }),
  z.strictObject({
    ...annotationShape,
    type: z.literal('sight'),
    from: z.string(),
    to: anchorSchema.optional(),
    direction: z.number().default(0),
    spread: z.number().min(1).max(360).default(36),
    length: z.number().positive().optional(),
  }),
  z.strictObject({ ...annotationShape, type: z.literal('blindSpots'), of: z.string() }),
  z.strictObject({
    ...annotationShape,
    type: z.enum(['distance', 'arrow']),
    from: anchorSchema,
    to: anchorSchema,
    text: textSchema.optional(),
  }),
  z.strictObject({
    ...annotationShape,
    type: z.literal('text'),
    at: anchorSchema,
    text: textSchema,
  }),
  z.strictObject({
    ...annotationShape,
    type: z.literal('icon'),
    at: anchorSchema,
    icon: z.string(),
  }),
  z.strictObject({
    ...annotationShape,
    type: z.literal('ring'),
    at: anchorSchema,
    radius: z.number().positive().default(3),
  }),
]);

export const sceneSchema = z.strictObject({
  layout: layoutSchema,
  view: z
    .strictObject({
      width: z.number().min(16).max(140).optional(),
      x: z.number().optional(),
      y: z.number().optional(),
      follow: z.string().optional(),
    })
    .default({}),
  night: z.boolean().default(false),
  weather: z.enum(['clear', 'rain', 'fog', 'winter', 'snowfall']).default('clear'),
  routes: z.enum(['start', 'always', 'never']).default('start'),
  roadUsers: z.record(z.string(), roadUserSchema).default({}),
  signs: z.array(signSchema).default([]),
  signals: z.array(signalSchema).default([]),
  props: z.array(propSchema).default([]),
  annotations: z.array(annotationSchema).default([]),
  areas: z
    .record(
      z.string(),
      z.strictObject({ at: pointSchema, radius: z.number().positive().default(3) }),
    )
    .default({}),
});

export type SceneSpec = z.infer<typeof sceneSchema>;
export type SignSpec = z.infer<typeof signSchema>;
export type SignalSpec = z.infer<typeof signalSchema>;
export type PostSpec = Omit<SignSpec, 'sign'>;
export type PropSpec = z.infer<typeof propSchema>;
export type AnnotationSpec = z.infer<typeof annotationSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
