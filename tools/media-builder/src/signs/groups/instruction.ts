import type { Drawing } from '../../svg/drawing';
import { BLACK, GREY, RED, WHITE, YELLOW } from '../colors';
import { TUNNEL } from '../figures/objects';
import { ADULT_WITH_CHILD, PEDESTRIAN, RUNNER } from '../figures/people';
import { BICYCLE, BUS, CAR_FRONT, CAR_REAR } from '../figures/vehicles';
import { addEndStripe, createEndPanel, createPanel, mirrorDrawing } from '../frames';
import {
  applyColor,
  applyTransform,
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawOutlinedPath,
  drawPath,
  drawRect,
  drawRing,
  joinShapes,
  mirrorShapes,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

/** A white panel with a blue field from 13 to 87. */
function createStreetSign(...shapes: string[]): Drawing {
  return createPanel('whiteBlue', 100, 100, drawRect(13, 13, 74, 74), applyColor(WHITE, ...shapes));
}

function createAdvisorySpeedSign(speed = '30'): Drawing {
  return createStreetSign(
    drawLabel('max', 50, 30, 19),
    drawLabel(speed, 50, 63, 39),
    drawLabel('km/tim', 50, 81, 19),
  );
}

const MOTORWAY = createPanel(
  'green',
  100,
  132,
  drawPath(
    'M43 10H48L47 46H38ZM52 10H57L62 46H53ZM35 62H46L44 122H24ZM54 62H65L76 122H56ZM9 49H91V54H78L80 60H70L72 54H28L30 60H20L22 54H9Z',
  ),
);
const EXPRESSWAY = createPanel('green', 100, 132, drawFigure(CAR_FRONT, 50, 66, 73));
const BUILT_UP_AREA = createPanel(
  'white',
  140,
  70,
  drawPath(
    'M2 45H9V41H7L21 33L35 41H33V52H37V46H39L46 9L54 46H56V52H59V43L63 39H69V36H76V39H83L87 43V52H91V42H89L102 33L114 41H112V48H116V30H114L124 23L134 30H132V44H138V67H2Z',
  ),
);
const PEDESTRIAN_STREET = createStreetSign(drawFigure(ADULT_WITH_CHILD, 50, 50, 66));
const WALKING_SPEED_AREA = createPanel(
  'whiteBlue',
  140,
  100,
  drawPath(
    'M18 30H23V21L27 17H31V15H38V17H43L47 21V35H50L56 12L63 35H66V26L79 18L93 26V30H122V83H18Z',
  ),
  applyColor(
    WHITE,
    drawFigure(PEDESTRIAN, 35, 61, 36),
    drawFigure(CAR_FRONT, 58, 47, 20),
    drawFigure(RUNNER, 76, 66, 24),
    drawLine('M81 47Q92 66 111 79M92 46L105 36L118 46M94 45V62H116V45', 1.6),
    drawLine('M100 46V51M109 46V51M100 54V59M109 54V62', 4),
  ),
);
const CYCLE_STREET = createStreetSign(
  drawFigure(CAR_FRONT, 28, 27, 21),
  drawFigure(BICYCLE, 51, 54, 58),
);
const ONE_WAY = createPanel(
  'blue',
  130,
  50,
  drawArrow('M24 25L89 25', 7, { headWidth: 32, headLength: 17 }),
);
const MERGING_LANE = drawLine('M15 124Q49 98 49 62V48', 13, RED);

const TOLL_ROAD = joinShapes(
  drawPath('M43 14H57L93 66V92H7V66Z'),
  drawPath('M49 15H51V19H49ZM48.5 22H51.5L52 27H48ZM47.5 30H52.5L59 92H41Z', WHITE),
  drawOutlinedPath(
    'M93 55L63 41Q56 40 58 46L68 53L46 40Q41 39 42 44L38 43Q34 44 36 49Q31 50 35 56Q33 60 39 64L67 83L93 91Z',
    1.5,
    WHITE,
  ),
  drawLine('M42 44L57 54M36 49L52 60M35 56L47 64', 1.3),
  drawCircle(66, 66, 11.5),
  drawCircle(66, 66, 10, YELLOW),
  drawCircle(54, 72, 12),
  drawCircle(54, 72, 10.5, YELLOW),
);

function drawEmissionZone(zoneClass: string, ringColor: string): string {
  return joinShapes(
    drawLabel('MILJÖZON', 50, 27, 17),
    drawLabel(`KLASS ${zoneClass}`, 50, 134, 17),
    drawFigure(CAR_REAR, 61, 74, 29),
    drawCircle(31, 70, 7),
    drawCircle(37, 76, 6),
    drawCircle(44, 81, 3.5),
    drawRing(50, 75, 33.5, 8, ringColor),
    drawLine('M27 52L73 98', 5.5, ringColor),
  );
}

export const INSTRUCTION_SIGNS: SignGroup = {
  E1: MOTORWAY,
  E2: addEndStripe(MOTORWAY, 10),
  E3: EXPRESSWAY,
  E4: addEndStripe(EXPRESSWAY, 10),
  E5: BUILT_UP_AREA,
  E6: addEndStripe(BUILT_UP_AREA, 5),
  E7: PEDESTRIAN_STREET,
  E8: addEndStripe(PEDESTRIAN_STREET),
  E9: WALKING_SPEED_AREA,
  E10: addEndStripe(WALKING_SPEED_AREA),
  E11: createAdvisorySpeedSign,
  E12: (speed) => addEndStripe(createAdvisorySpeedSign(speed)),
  E13: (speed = '50') =>
    createPanel('black', 100, 100, drawLabel(speed, 50, 77, 78, { maxWidth: 84 })),
  E14: createPanel(
    'black',
    100,
    100,
    repeatShape(3, (index) => drawPath(`M${5 + index * 11} 97h6L${73 + index * 11} 3h-6Z`)),
  ),
  E15: createPanel(
    'white',
    100,
    148,
    MERGING_LANE,
    mirrorShapes(50, MERGING_LANE),
    drawPath('M50 19L73 49H27Z', RED),
  ),
  E16: ONE_WAY,
  'E16-right': ONE_WAY,
  'E16-left': mirrorDrawing(ONE_WAY),
  'E16-straight': createPanel(
    'blue',
    70,
    100,
    drawArrow('M35 86L35 33', 8, { headWidth: 36, headLength: 19 }),
  ),
  E17: createPanel(
    'blue',
    100,
    124,
    drawRect(45, 34, 10, 72),
    drawRect(30, 18, 40, 18),
    drawRect(31.5, 19.5, 37, 15, RED),
  ),
  E18: createPanel(
    'blue',
    100,
    100,
    drawPath('M18 87V13H31L50 48L69 13H82V87H69V38L50 70L31 38V87Z'),
  ),
  E22: createPanel('blue', 110, 56, drawFigure(BUS, 55, 29, 78)),
  E23: createPanel('blue', 110, 74, drawLabel('TAXI', 55, 52, 44)),
  E24: createPanel(
    'blue',
    100,
    100,
    applyTransform(
      'rotate(-30 55 38)',
      drawRect(24, 24, 62, 28, WHITE, 4),
      drawPath('M8 31L21 34V44L8 47Z'),
    ),
    drawPath('M56 58L61 55V88H56Z'),
  ),
  E25: createPanel('white', 100, 100, TOLL_ROAD),
  E26: createPanel(
    'blue',
    100,
    132,
    drawRect(9, 10, 82, 67),
    drawFigure(TUNNEL, 50, 44, 74, BLACK),
    drawLabel('2,0 km', 50, 113, 24),
  ),
  E27: createPanel(
    'blue',
    100,
    132,
    drawPath('M13 2H45V15L87 42V92L45 119V130H13Z'),
    applyColor(
      BLACK,
      repeatShape(5, (index) => drawRect(43, 25 + index * 18, 4, 10)),
      drawLabel('S', 76, 55, 21),
      drawLabel('O', 76, 73, 21),
      drawLabel('S', 76, 91, 21),
    ),
  ),
  E28: createPanel('green', 100, 100, drawRect(8, 14, 23, 74), drawFigure(RUNNER, 64, 54, 69)),
  E29: createPanel(
    'green',
    150,
    46,
    drawPath('M2 2H32L2 23L32 44H2Z'),
    drawRect(47, 7, 17, 32),
    drawArrow('M104 17L81 17', 3.5),
    drawLabel('100 m', 89, 39, 14),
    drawFigure(RUNNER, 126, 23, 32),
  ),
  E31: (zoneClass = '1') => createPanel('yellow', 100, 150, drawEmissionZone(zoneClass, RED)),
  E32: (zoneClass = '1') => createEndPanel(100, 150, drawEmissionZone(zoneClass, GREY)),
  E33: CYCLE_STREET,
  E34: addEndStripe(CYCLE_STREET),
};
