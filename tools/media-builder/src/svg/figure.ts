import { Resvg, type BBox } from '@resvg/resvg-js';

import { roundNumber, serializeDrawing } from './drawing';

/** The placeholder colour of a figure, which `renderFigure` replaces. */
export const FIGURE_COLOR = 'currentColor';

export interface FigureOptions {
  /** Centre of the bounding box. */
  x: number;
  y: number;
  /** Length of the longer side of the bounding box. */
  size: number;
  fill: string;
}

const boundingBoxCache = new Map<string, BBox>();

export function parseSvg(document: string): Resvg {
  return new Resvg(document, { font: { loadSystemFonts: false } });
}

export function measureFigure(figure: string): BBox {
  const boundingBox =
    boundingBoxCache.get(figure) ??
    parseSvg(serializeDrawing({ width: 100, height: 100, body: figure })).getBBox();
  if (!boundingBox) {
    throw new Error(`Figure has no visible shape: "${figure}".`);
  }
  boundingBoxCache.set(figure, boundingBox);
  return boundingBox;
}

/** Scales, centres and colours `figure`, which is SVG markup in any coordinate range. */
export function renderFigure(figure: string, { x, y, size, fill }: FigureOptions): string {
  const box = measureFigure(figure);
  const scale = size / Math.max(box.width, box.height);
  const offsetX = roundNumber(x - (box.x + box.width / 2) * scale);
  const offsetY = roundNumber(y - (box.y + box.height / 2) * scale);
  const transform = `translate(${offsetX} ${offsetY}) scale(${roundNumber(scale, 4)})`;
  return `<g transform="${transform}">${figure.replaceAll(FIGURE_COLOR, fill)}</g>`;
}
