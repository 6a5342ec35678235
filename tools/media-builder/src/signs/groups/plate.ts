import type { ColorSchemeName } from '../colors';
import { CHARGING_CAR } from '../figures/objects';
import { WHEELCHAIR } from '../figures/people';
import { createPanel, mirrorDrawing } from '../frames';
import { createPlate } from '../plate-layout';
import {
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  joinShapes,
  repeatAround,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

const BROAD_ROAD_RIGHT = createPanel(
  'yellow',
  100,
  100,
  drawLine('M50 94V60Q50 50 60 50H94', 15),
  drawLine('M6 50H42M50 6V42', 6),
);
const PARKING_DISC = joinShapes(
  drawLine('M9 8H34V46H9ZM17 32H26V42H17Z', 1),
  drawPath('M19 12H24L21.5 20ZM17 21Q21.5 24 26 21L30 26Q21.5 31 13 26Z'),
  drawLabel('P', 21.7, 40, 9),
);

/** Returns the plates that take the colours of the sign above them. */
export function createInheritingPlates(schemeName: ColorSchemeName): SignGroup {
  const directionRight = createPanel(
    schemeName,
    80,
    80,
    drawArrow('M20 68L20 35L44 35', 12, { headWidth: 46, headLength: 24 }),
  );
  return {
    T1: createPlate(schemeName, { lines: ['200 –', '800 m'] }),
    T2: (metres = '100') => createPlate(schemeName, { lines: [`${metres} m`] }),
    T5: (tonnes = '3,5') =>
      createPanel(schemeName, 100, 46, drawLabel(`${tonnes} t`, 50, 34, 34, { maxWidth: 84 })),
    T6: createPlate(schemeName, { lines: ['8-17', '(8-14)', { red: '8-13' }] }),
    T8: createPlate(schemeName, { symbol: 'truck' }),
    T11: createPlate(schemeName, { arrow: 'left-right' }),
    'T11-left': createPlate(schemeName, { arrow: 'left' }),
    'T11-right': createPlate(schemeName, { arrow: 'right' }),
    'T11-down': createPlate(schemeName, { arrow: 'down' }),
    'T11-up-down': createPlate(schemeName, { arrow: 'up-down' }),
    T12: directionRight,
    'T12-right': directionRight,
    'T12-left': mirrorDrawing(directionRight),
    T22: createPlate(schemeName, { lines: ['Gäller', 'genomfart'] }),
  };
}

export const PLATES: SignGroup = {
  ...createInheritingPlates('yellow'),
  T3: (metres = '200') => createPlate('yellow', { lines: ['STOPP', `${metres} m`] }),
  T4: (metres = '3,5') =>
    createPanel(
      'yellow',
      100,
      38,
      drawPath('M3 9L14 19L3 29ZM97 9L86 19L97 29Z'),
      drawLabel(`${metres} m`, 50, 28, 27, { maxWidth: 68 }),
    ),
  T7: createPanel('blue', 80, 80, drawFigure(WHEELCHAIR, 41, 40, 62)),
  T9: createPanel(
    'yellow',
    100,
    46,
    repeatShape(5, (index) => drawCircle(15 + index * 17.5, 23, 6.2)),
  ),
  T10: createPanel(
    'yellow',
    80,
    80,
    drawRing(40, 40, 22, 1.8),
    drawCircle(32, 35, 6.5),
    drawCircle(48, 35, 6.5),
    drawCircle(40, 50, 6.5),
  ),
  T13: createPlate('yellow', { lines: ['Flervägs-', 'väjning'] }),
  T14: createPlate('red', { lines: ['Flervägs-', 'stopp'] }),
  T15: createPanel(
    'yellow',
    100,
    100,
    drawLine('M50 6V40Q50 50 60 50H94', 15),
    drawLine('M6 50H42M50 58V94', 6),
  ),
  'T15-right': BROAD_ROAD_RIGHT,
  'T15-left': mirrorDrawing(BROAD_ROAD_RIGHT),
  T16: createPlate('blue', { lines: ['Avgift'] }),
  T17: createPanel(
    'blue',
    100,
    54,
    PARKING_DISC,
    drawLabel('2 tim', 66, 23, 21),
    drawLabel('8–17', 66, 45, 21),
  ),
  T18: (hours = '2') => createPlate('blue', { lines: [`${hours} tim`] }),
  T19: createPlate('blue', { lines: ['Boende'] }),
  T20: createPlate('blue', { lines: ['P-biljett'] }),
  T21: createPanel(
    'blue',
    100,
    50,
    repeatShape(4, (index) => drawRect(15 + index * 20, 12, 10, 26)),
  ),
  T23: createPanel('yellow', 70, 70, drawLabel('B', 35, 53, 52)),
  T24: createPanel('blue', 80, 80, drawFigure(CHARGING_CAR, 40, 41, 75)),
  T25: createPanel(
    'white',
    80,
    80,
    drawRing(40, 40, 31, 2),
    repeatAround(12, 40, 40, drawLine('M40 9V14', 1.8)),
    drawLabel('24', 40, 41, 30),
    drawLabel('tim', 40, 59, 19),
  ),
};
