import { WHITE } from '../../drawing/colors';
import { createRandom } from '../../drawing/random';
import { drawRect, formatLine, ROUND_ENDS, strokePath } from '../../drawing/shapes';
import type { Box } from '../../geometry/box';
import type { Scene } from '../scene';

const PARTICLE_COUNT = 70;

export function fillView(view: Box, color: string, opacity?: number): string {
  return drawRect(view.x, view.y, view.length + 1, view.width + 1, color, 0, {
    'fill-opacity': opacity,
  });
}

/** Particles stand still in the picture, because moving ones would multiply a film's size. */
function formatParticles(view: Box, length: number): string {
  const random = createRandom('particles');
  return Array.from({ length: PARTICLE_COUNT }, () => {
    const x = view.x + (random() - 0.5) * view.length;
    const y = view.y + (random() - 0.5) * view.width;
    return formatLine([
      { x, y },
      { x: x - length * 0.35, y: y + length },
    ]);
  }).join('');
}

export function drawWeather({ spec, pointSize }: Scene, view: Box): string {
  switch (spec.weather) {
    case 'rain':
      return strokePath(formatParticles(view, 9 * pointSize), '#DCEBFA', pointSize, {
        'stroke-opacity': 0.55,
        ...ROUND_ENDS,
      });
    case 'snowfall':
      return (
        fillView(view, WHITE, 0.12) +
        strokePath(formatParticles(view, 0.3 * pointSize), WHITE, 3 * pointSize, ROUND_ENDS)
      );
    case 'fog':
      return fillView(view, '#DFE4E9', spec.night ? 0.25 : 0.58);
    default:
      return '';
  }
}
