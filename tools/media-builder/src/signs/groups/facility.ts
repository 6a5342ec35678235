import type { Drawing } from '../../svg/drawing';
import { BLACK, RED, WHITE } from '../colors';
import { AEROPLANE, PASSENGER_FERRY } from '../figures/vehicles';
import { createPanel, createServiceSign } from '../frames';
import {
  applyColor,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  joinShapes,
} from '../shapes';
import type { SignGroup } from '../types';

function createCaptionedSign(caption: string, ...shapes: string[]): Drawing {
  return createPanel(
    'blue',
    100,
    122,
    drawRect(19, 19, 62, 62),
    applyColor(BLACK, ...shapes),
    drawLabel(caption, 50, 110, 30),
  );
}

const TRAIN_FRONT = joinShapes(
  drawPath('M23 41Q23 35 37 35T51 41V62L47 67H27L23 62ZM26 41V47H35V41ZM39 41V47H48V41Z'),
  drawLine('M28 33L30 31H44L46 33M30 66L27 71M44 66L47 71', 1.6),
  drawCircle(29, 54, 2.2, WHITE),
  drawCircle(45, 54, 2.2, WHITE),
  drawCircle(37, 38, 1.5, WHITE),
);
const BUS_FRONT = drawPath(
  'M47 38Q47 35 51 35H71Q75 35 75 38L76 66H73V70H68V66H54V70H49V66H46ZM49 41V52H73V41ZM52 37V39H70V37ZM48 59V62H54V59ZM68 59V62H74V59Z',
);

export const FACILITY_SIGNS: SignGroup = {
  G1: createServiceSign(
    drawPath('M25 39H35Q37 57 50 58Q68 57 71 39H75Q71 61 50 61Q29 61 25 39Z'),
    drawRing(50, 49.5, 9.5, 3),
  ),
  G2: createCaptionedSign(
    'SOS',
    drawPath(
      'M52 22Q60 20 63 26L56 37L50 35Q45 50 50 65L56 63L63 74Q60 80 52 78Q39 74 39 50T52 22Z',
    ),
  ),
  G3: createCaptionedSign('98,7', drawLabel('Radio', 50, 43, 17), drawLabel('FM 4', 50, 67, 21)),
  G4: createServiceSign(drawLine('M24 50H76M50 24V76', 18, RED)),
  G5: createServiceSign(
    drawPath('M23 74V52L39 61V52L54 61V52L70 61L71 35H74L76 74Z'),
    drawLine('M37 30Q44 37 52 31M55 30Q63 23 71 31', 2.6),
  ),
  G6: createServiceSign(
    TRAIN_FRONT,
    drawPath('M50 25H77V73H23V70H52V62H72V30L50 27Z'),
    drawRing(59, 36, 4.3, 1),
    drawLine('M59 28V36L61 34', 1),
  ),
  G7: createServiceSign(BUS_FRONT, drawPath('M23 25H50V27L28 30V70H77V73H23Z')),
  G8: createServiceSign(drawFigure(AEROPLANE, 50, 50, 50)),
  G9: createServiceSign(
    applyColor(
      RED,
      drawPath('M42 76V37Q42 32 48 31V24H54L58 26L53 28V31Q59 32 59 37V76Z'),
      drawRoundLine('M48 26L38 30V35', 2.6),
    ),
  ),
  G10: createServiceSign(
    drawRoundLine('M27 29H32L37 49L32 64H68M33 30H70L65 49H37', 2.6),
    drawLine('M34 36H68M35 43H67M42 30L44 49M51 30V49M61 30L58 49', 2),
    drawCircle(40, 72, 5),
    drawCircle(63, 72, 5),
  ),
  G11: createServiceSign(
    drawPath(
      'M25 55H35V49H41V53H45L47 46H52L50 53H62V56H68V54H76L74 61Q70 59 66 61T58 61T50 61T42 61T34 61H28Z',
    ),
    drawLine('M38 34V50M68 35V55', 1.3),
  ),
  G12: createServiceSign(drawFigure(PASSENGER_FERRY, 50, 50, 56)),
};
