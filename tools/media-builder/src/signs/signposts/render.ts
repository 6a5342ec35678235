import type { Drawing } from '../../svg/drawing';
import { getSignCode, renderSign, renderSignInScheme } from '../catalogue';
import { GREY, type ColorSchemeName } from '../colors';
import { createDrawing } from '../frames';
import { createPlate } from '../plate-layout';
import { drawRect, embedDrawing } from '../shapes';
import type { SignpostItem } from './schema';

const ITEM_GAP = 3;
const MARGIN = 6;
const POST_WIDTH = 7;
const POST_LENGTH = 26;

/** A plate has the colours of its sign (2007:90 2 kap. 29 §). The first match applies. */
const PLATE_SCHEMES: [RegExp, ColorSchemeName][] = [
  [/^B2$/, 'red'],
  [/^(B[378]|E20-parking)$/, 'blue'],
  [/^(B[45]|D12|E[56]|E15|E25|F1[6-9]|F20)(-|$)/, 'white'],
  [/^([ABC]\d|E20|E31|J3)/, 'yellow'],
  [/^(E[1-4]|E2[89]|F14)$/, 'green'],
  [/^(F2[3-6]|F32)(-|$)/, 'orange'],
  [/^I\d/, 'brown'],
];

function isExtentPlate(item: SignpostItem): boolean {
  if (typeof item === 'string') {
    return getSignCode(item) === 'T11';
  }
  return !item.text && !item.symbol && !item.arrow?.startsWith('turn');
}

function isMainSign(item: SignpostItem): item is string {
  return typeof item === 'string' && !/^(T\d|S\d|C45|E30)/.test(item);
}

function selectPlateScheme(item: SignpostItem, signReference: string): ColorSchemeName {
  if (signReference === 'E19' && isExtentPlate(item)) {
    return 'borderless';
  }
  return PLATE_SCHEMES.find(([pattern]) => pattern.test(signReference))?.[1] ?? 'blue';
}

function renderItem(item: SignpostItem, signAbove: string | undefined): Drawing {
  if (typeof item === 'string') {
    return signAbove
      ? renderSignInScheme(item, selectPlateScheme(item, signAbove))
      : renderSign(item);
  }
  const colorSource = item.inset ?? signAbove;
  const schemeName = item.color ?? (colorSource && selectPlateScheme(item, colorSource));
  if (!schemeName) {
    throw new Error(`Plate ${JSON.stringify(item)} needs a sign above it, an inset or a color.`);
  }
  return createPlate(schemeName, {
    inset: item.inset ? renderSign(item.inset) : undefined,
    symbol: item.symbol,
    lines: item.text,
    arrow: item.arrow,
  });
}

/** Draws `items` from top to bottom on one post. */
export function renderSignpost(items: SignpostItem[]): Drawing {
  const drawings = items.map((item, index) =>
    renderItem(item, items.slice(0, index).filter(isMainSign).at(-1)),
  );

  const width = Math.max(...drawings.map((drawing) => drawing.width)) + 2 * MARGIN;
  const shapes: string[] = [];
  let top = MARGIN;
  for (const drawing of drawings) {
    shapes.push(embedDrawing(drawing, (width - drawing.width) / 2, top));
    top += drawing.height + ITEM_GAP;
  }
  const height = top + POST_LENGTH;
  const postTop = MARGIN + 10;
  return createDrawing(
    width,
    height,
    drawRect((width - POST_WIDTH) / 2, postTop, POST_WIDTH, height - postTop, GREY),
    ...shapes,
  );
}
