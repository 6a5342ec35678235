import { WHITE } from './colors';
import { drawRect, transformMarkup } from './shapes';
import { ORIGIN } from '../geometry/vector';
import { renderIcon } from '../svg/icons';
import { measureText, renderText } from '../svg/text';

/** Outlines are generated at this size and scaled, so that rounding does not distort small ones. */
const OUTLINE_SIZE = 20;
export const BADGE_HEIGHT = 19;
const BADGE_FONT_SIZE = 13;

const outlineCache = new Map<string, string>();

function drawCachedOutline(cacheKey: string, size: number, createOutline: () => string): string {
  const outline = outlineCache.get(cacheKey) ?? createOutline();
  outlineCache.set(cacheKey, outline);
  return transformMarkup(outline, ORIGIN, size / OUTLINE_SIZE);
}

export function drawCentredText(text: string, size: number, fill: string): string {
  return drawCachedOutline(`text ${fill} ${text}`, size, () =>
    renderText(text, { x: 0, y: OUTLINE_SIZE * 0.35, size: OUTLINE_SIZE, fill, anchor: 'middle' }),
  );
}

/** `name` is a Material Design icon such as "car", or has a prefix, as in "temaki:bench". */
export function drawCentredIcon(name: string, size: number, fill: string): string {
  return drawCachedOutline(`icon ${fill} ${name}`, size, () =>
    renderIcon(name.includes(':') ? name : `mdi:${name}`, { x: 0, y: 0, size: OUTLINE_SIZE, fill }),
  );
}

/** Draws `text` on a dark pill, which is a circle for a single character. */
export function drawBadge(text: string, fill = '#0A0C0F'): string {
  const width =
    text.length === 1 ? BADGE_HEIGHT : measureText(text, { size: BADGE_FONT_SIZE }) + 13;
  return (
    drawRect(0, 0, width, BADGE_HEIGHT, fill, BADGE_HEIGHT / 2, {
      stroke: WHITE,
      'stroke-width': 1.3,
    }) + drawCentredText(text, BADGE_FONT_SIZE, WHITE)
  );
}
