import { z } from 'zod';

import { COLOR_SCHEMES } from '../colors';
import { PLATE_ARROWS, PLATE_SYMBOLS } from '../figures/symbols';

function createKeySchema<Key extends string>(record: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(record) as Key[]);
}

const textSchema = z.string().min(1);
const lineSchema = z.union([textSchema, z.strictObject({ red: textSchema })], {
  error: 'Expected a text or { red: text }; quote a number or a text that contains a comma',
});

const plateSchema = z
  .strictObject({
    text: z
      .preprocess(
        (text) => (Array.isArray(text) ? text : [text]),
        z.array(lineSchema).min(1).max(6),
      )
      .optional(),
    symbol: createKeySchema(PLATE_SYMBOLS).optional(),
    arrow: createKeySchema(PLATE_ARROWS).optional(),
    inset: z.string().optional(),
    color: createKeySchema(COLOR_SCHEMES).optional(),
  })
  .refine(
    (plate) => plate.text ?? plate.symbol ?? plate.arrow,
    'A plate needs text, symbol or arrow',
  );

const signpostSchema = z.strictObject({
  key: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lower-case words joined by hyphens'),
  items: z.array(z.unknown()).min(1).max(6),
});

type Plate = z.infer<typeof plateSchema>;
export type SignpostItem = string | Plate;

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

/** Validates a file's keys and item lists. `parseSignpostItem` validates each item. */
export function parseSignpostFile(document: unknown): z.infer<typeof signpostSchema>[] {
  return parseValue(z.array(signpostSchema), document ?? []);
}

export function parseSignpostItem(item: unknown): SignpostItem {
  return typeof item === 'string' ? item : parseValue(plateSchema, item);
}
