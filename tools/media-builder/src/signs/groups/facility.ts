import type { Drawing } from '../../svg/drawing';
import { BLACK, BROWN, RED, WHITE } from '../colors';
import { LIGHTNING } from '../figures/objects';
import { AEROPLANE, PASSENGER_FERRY } from '../figures/vehicles';
import { createPanel, createServiceSign } from '../frames';
import {
  applyColor,
  drawCircle,
  drawEllipse,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  joinShapes,
  repeatAround,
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

const GLASSBLOWER = joinShapes(
  drawCircle(63, 22, 4.3),
  drawRoundLine('M65 32V46', 11),
  drawRoundLine('M62 48L59 68H55M68 48L71 69', 5),
  drawRoundLine('M61 31L54 40L47 37M62 31L54 30', 3.4),
  drawLine('M60 24L35 48', 1.4),
  drawRoundLine('M33 51L27 60', 9),
  drawRoundLine('M33 51L27 60', 6.4, WHITE),
);
const STATUE = drawPath(
  'M48 20Q52 15 55 21L59 34L57 56L59 63H66L74 55L78 58V72H31L35 67L43 65L45 38L37 33L38 30L46 31Z',
);

export const TOURIST_SIGNS: SignGroup = {
  I1: createPanel(
    'brown',
    100,
    100,
    repeatAround(7, 50, 50, drawEllipse(50, 28, 6.8, 14)),
    drawCircle(50, 50, 12),
    drawCircle(50, 50, 8.5, BROWN),
  ),
  I2: createPanel(
    'brown',
    100,
    106,
    drawRect(19, 14, 62, 62),
    applyColor(BROWN, GLASSBLOWER),
    drawLabel('Glasriket', 50, 96, 20),
  ),
  I3: createPanel(
    'brown',
    100,
    134,
    drawRect(19, 14, 62, 62),
    applyColor(BROWN, STATUE),
    drawLabel('Heliga', 50, 98, 22),
    drawLabel('Birgitta', 50, 121, 22),
  ),
  I4: createPanel(
    'brown',
    100,
    100,
    drawRoundLine(
      'M45 82V68L27 50L50 27L73 50L55 68V82Q55 85 59 83.5A34.5 34.5 0 1 0 41 83.5Q45 85 45 82Z',
      5,
    ),
  ),
};

export const INFORMATION_SIGNS: SignGroup = {
  J2: createPanel(
    'yellowBlack',
    160,
    56,
    drawLabel('VÄGSALTNING', 80, 25, 21),
    drawLabel('UPPHÖR', 80, 47, 21),
  ),
  J3: createPanel(
    'yellow',
    130,
    64,
    drawFigure(LIGHTNING, 23, 32, 48),
    drawLabel('Livsfarlig', 82, 28, 19),
    drawLabel('ledning', 82, 51, 19),
  ),
};
