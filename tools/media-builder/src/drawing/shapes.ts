import type { Point } from '../geometry/vector';
import { roundNumber, serializeDrawing } from '../svg/drawing';

/** Pixel size of every scene, diagram and film (14:9). */
export const PICTURE_WIDTH = 840;
export const PICTURE_HEIGHT = 540;
export const ASPECT_RATIO = PICTURE_WIDTH / PICTURE_HEIGHT;

export type Attributes = Record<string, string | number | undefined>;

export const ROUND_ENDS: Attributes = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

export function drawElement(name: string, attributes: Attributes, children?: string): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined) {
      markup += ` ${key}="${typeof value === 'number' ? roundNumber(value) : value}"`;
    }
  }
  return children === undefined ? `${markup}/>` : `${markup}>${children}</${name}>`;
}

export function drawDocument(body: string, width = PICTURE_WIDTH, height = PICTURE_HEIGHT): string {
  return serializeDrawing({ width, height, body });
}

/** Draws a rectangle centred on (x, y). */
export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
  attributes: Attributes = {},
): string {
  return drawElement('rect', {
    x: x - width / 2,
    y: y - height / 2,
    width,
    height,
    rx: radius || undefined,
    fill,
    ...attributes,
  });
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return drawElement('circle', { cx: x, cy: y, r: radius, fill, ...attributes });
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return drawElement('ellipse', { cx: x, cy: y, rx: radiusX, ry: radiusY, fill, ...attributes });
}

export function fillPath(pathData: string, fill: string, attributes: Attributes = {}): string {
  return pathData ? drawElement('path', { d: pathData, fill, ...attributes }) : '';
}

export function strokePath(
  pathData: string,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return fillPath(pathData, 'none', { stroke, 'stroke-width': width, ...attributes });
}

export function formatLine(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${roundNumber(x)} ${roundNumber(y)}`).join('L')}`;
}

export function formatPolygon(points: Point[]): string {
  return `${formatLine(points)}Z`;
}

export function transformMarkup(
  markup: string,
  pose: Point & { angle?: number },
  scale = 1,
): string {
  if (!markup) {
    return '';
  }
  const transforms = [`translate(${roundNumber(pose.x, 3)} ${roundNumber(pose.y, 3)})`];
  if (pose.angle) {
    transforms.push(`rotate(${roundNumber(pose.angle)})`);
  }
  if (scale !== 1) {
    transforms.push(`scale(${roundNumber(scale, 5)})`);
  }
  return drawElement('g', { transform: transforms.join(' ') }, markup);
}

/** Calls `draw` with -1 and 1, for the two halves of a symmetric figure. */
export function drawBothSides(draw: (side: number) => string): string {
  return draw(-1) + draw(1);
}

/** Mixes the `#rrggbb` colour with white (`amount` > 0) or black (`amount` < 0). */
export function shadeColor(color: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16);
    return Math.round(channel + (target - channel) * Math.abs(amount));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
