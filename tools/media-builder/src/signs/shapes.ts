/** Drawing primitives. Geometry comes first, in SVG's own order, and the colour last. */
import { roundNumber, type Drawing } from '../svg/drawing';
import { FIGURE_COLOR, renderFigure } from '../svg/figure';
import { renderText, type TextOptions } from '../svg/text';

type LabelOptions = Partial<Pick<TextOptions, 'fill' | 'anchor' | 'maxWidth'>>;

/** Fills `pathData`. A subpath inside another one is a hole. */
export function drawPath(pathData: string, fill = FIGURE_COLOR): string {
  return `<path fill="${fill}" fill-rule="evenodd" d="${pathData}"/>`;
}

export function drawLine(pathData: string, width: number, color = FIGURE_COLOR): string {
  return `<path fill="none" stroke="${color}" stroke-width="${width}" d="${pathData}"/>`;
}

export function drawRoundLine(pathData: string, width: number, color = FIGURE_COLOR): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path fill="none" ${stroke} d="${pathData}"/>`;
}

export function drawOutlinedPath(
  pathData: string,
  outlineWidth: number,
  fill: string,
  outlineColor = FIGURE_COLOR,
): string {
  return drawPath(pathData, fill) + drawRoundLine(pathData, outlineWidth, outlineColor);
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill = FIGURE_COLOR,
  cornerRadius = 0,
): string {
  const corners = cornerRadius ? ` rx="${cornerRadius}"` : '';
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}"${corners} fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill = FIGURE_COLOR): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill = FIGURE_COLOR,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  width: number,
  color = FIGURE_COLOR,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Draws `text` on the baseline `y`, centred on `x` unless `options.anchor` differs. */
export function drawLabel(
  text: string,
  x: number,
  y: number,
  size: number,
  options: LabelOptions = {},
): string {
  return renderText(text, { x, y, size, fill: FIGURE_COLOR, anchor: 'middle', ...options });
}

interface ArrowOptions {
  color?: string;
  headWidth?: number;
  headLength?: number;
}

/** Draws a shaft along `pathData` (absolute M, L, Q and C commands) with a head beyond its end. */
export function drawArrow(pathData: string, width: number, options: ArrowOptions = {}): string {
  const { color = FIGURE_COLOR, headWidth = width * 3.4, headLength = headWidth * 0.6 } = options;
  const coordinates = (pathData.match(/-?[\d.]+/g) ?? []).map(Number);
  const [fromX = 0, fromY = 0, endX = 0, endY = 0] = coordinates.slice(-4);
  const angle = roundNumber((Math.atan2(endY - fromY, endX - fromX) * 180) / Math.PI);
  const halfWidth = roundNumber(headWidth / 2);
  // The head overlaps the shaft by 0.4, so antialiasing leaves no gap between them.
  const head = drawPath(
    `M-0.4 ${-halfWidth}L${roundNumber(headLength)} 0L-0.4 ${halfWidth}Z`,
    color,
  );
  return (
    drawLine(pathData, width, color) +
    applyTransform(`translate(${endX} ${endY}) rotate(${angle})`, head)
  );
}

export function applyTransform(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Mirrors `shapes` in the vertical line at `axisX`. */
export function mirrorShapes(axisX: number, ...shapes: string[]): string {
  return applyTransform(`translate(${axisX * 2} 0) scale(-1 1)`, ...shapes);
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Repeats `shape` at equal angles around the point (`x`, `y`). */
export function repeatAround(count: number, x: number, y: number, shape: string): string {
  return repeatShape(count, (index) =>
    applyTransform(`rotate(${roundNumber((index * 360) / count)} ${x} ${y})`, shape),
  );
}

export function joinShapes(...shapes: string[]): string {
  return shapes.join('');
}

/** Gives `color` to the shapes that have no colour of their own. */
export function applyColor(color: string, ...shapes: string[]): string {
  return shapes.join('').replaceAll(FIGURE_COLOR, color);
}

/** Centres `figure` on (`x`, `y`) with its longer side scaled to `size`. */
export function drawFigure(
  figure: string,
  x: number,
  y: number,
  size: number,
  fill = FIGURE_COLOR,
): string {
  return renderFigure(figure, { x, y, size, fill });
}

/** Embeds `drawing` with its top left corner at (`x`, `y`), scaled to `width`. */
export function embedDrawing(
  drawing: Drawing,
  x: number,
  y: number,
  width = drawing.width,
): string {
  const scale = roundNumber(width / drawing.width, 4);
  return applyTransform(
    `translate(${roundNumber(x)} ${roundNumber(y)}) scale(${scale})`,
    drawing.body,
  );
}
