import { z } from 'zod';

import { FIGURES } from './figures';
import { getOption } from '../content/errors';
import { parseInput } from '../content/yaml';
import { drawArrow } from '../drawing/arrows';
import { COLOR_NAMES, COLORS, INK } from '../drawing/colors';
import { BADGE_HEIGHT, drawBadge, drawCentredIcon } from '../drawing/glyphs';
import { drawElement, transformMarkup } from '../drawing/shapes';
import { renderSign } from '../signs';
import { renderText } from '../svg/text';

type Include = (attributes: Record<string, string>, text: string) => string;

const FONT_WEIGHTS = {
  400: 'medium',
  normal: 'medium',
  500: 'medium',
  600: 'semibold',
  700: 'bold',
  bold: 'bold',
} as const;

const numberSchema = z.coerce.number('expected a number');
const paintSchema = z.union([z.enum(COLOR_NAMES).transform((name) => COLORS[name]), z.string()]);
const figureColorSchema = paintSchema.pipe(
  z.string().regex(/^#[0-9a-f]{6}$/i, `expected #rrggbb or one of ${COLOR_NAMES.join(', ')}`),
);
const positionSchema = z.object({ x: numberSchema.default(0), y: numberSchema.default(0) });

function defineInclude<Options>(
  schema: z.ZodType<Options>,
  draw: (options: Options, text: string) => string,
): Include {
  return (attributes, text) => draw(parseInput(schema, attributes), text);
}

/** The elements that the build replaces with paths. */
export const INCLUDES: Partial<Record<string, Include>> = {
  text: defineInclude(
    positionSchema.extend({
      fill: paintSchema.default(INK),
      'font-size': numberSchema.default(18),
      'font-weight': z.string().default('600'),
      'text-anchor': z.enum(['start', 'middle', 'end']).default('start'),
    }),
    (options, text) =>
      renderText(text, {
        ...options,
        size: options['font-size'],
        anchor: options['text-anchor'],
        weight: getOption(FONT_WEIGHTS, options['font-weight'], 'font-weight'),
      }),
  ),
  badge: defineInclude(
    positionSchema.extend({ size: numberSchema.default(24), color: paintSchema.optional() }),
    (options, text) =>
      transformMarkup(drawBadge(text, options.color), options, options.size / BADGE_HEIGHT),
  ),
  icon: defineInclude(
    positionSchema.extend({
      name: z.string(),
      size: numberSchema.default(32),
      fill: paintSchema.default(INK),
    }),
    (options) =>
      transformMarkup(drawCentredIcon(options.name, options.size, options.fill), options),
  ),
  sign: defineInclude(
    positionSchema.extend({ code: z.string(), size: numberSchema.default(60) }),
    ({ code, x, y, size }) => {
      const { width, height, body } = renderSign(code);
      const scale = size / Math.max(width, height);
      return transformMarkup(
        body,
        { x: x - (width * scale) / 2, y: y - (height * scale) / 2 },
        scale,
      );
    },
  ),
  arrow: defineInclude(
    z.object({
      x1: numberSchema,
      y1: numberSchema,
      x2: numberSchema,
      y2: numberSchema,
      color: paintSchema.default(INK),
      width: numberSchema.default(2.5),
      heads: z.enum(['1', '2']).default('1'),
    }),
    ({ x1, y1, x2, y2, color, width, heads }) =>
      drawArrow({ x: x1, y: y1 }, { x: x2, y: y2 }, color, width, heads === '2'),
  ),
  figure: defineInclude(
    positionSchema.extend({
      name: z.string(),
      width: numberSchema,
      color: figureColorSchema.default(COLORS.yellow),
      rotate: numberSchema.default(0),
      flip: z.stringbool().default(false),
    }),
    ({ name, x, y, width, color, rotate, flip }) => {
      const figure = getOption(FIGURES, name, 'figure');
      const markup = flip
        ? drawElement('g', { transform: 'scale(-1 1)' }, figure.draw(color))
        : figure.draw(color);
      return transformMarkup(markup, { x, y, angle: rotate }, width / figure.width);
    },
  ),
};
