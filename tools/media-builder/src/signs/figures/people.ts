/** People and animals. A side view faces left. */
import { FIGURE_COLOR } from '../../svg/figure';
import { loadIcon } from '../../svg/icons';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRoundLine,
  joinShapes,
  mirrorShapes,
} from '../shapes';
import { BICYCLE } from './vehicles';

export const PEDESTRIAN = joinShapes(
  drawEllipse(35, 7, 6.3, 7.5),
  drawPath(
    'M33 15L40 13Q50 17 53 25L58 38L57 53Q54 57 52 53V39L48 33V50L56 69L72 85L74 90L64 100L57 99L64 93V90L47 75L38 61L27 77L16 94L14 100L0 94L1 91H8L18 71L29 49V38L24 44L14 50Q10 49 12 46L21 39L28 22Q29 17 33 15Z',
  ),
);
export const ADULT_WITH_CHILD = joinShapes(
  drawEllipse(24, 8, 6.2, 8),
  drawPath(
    'M20 14H28V17Q39 19 40 26L43 50L45 58L41 59L38 51L35 34V56L33 88L34 94H27L25 62H23L21 92Q20 100 12 100L14 92L12 56V35L8 50L7 61Q3 63 2 59L3 48L7 25Q9 19 20 17Z',
  ),
  drawCircle(55, 56, 6.5),
  drawPath(
    'M51 62H59L64 66L67 80L64 81L61 72L64 86H60V99H56L55.5 86H54L53 100H47L49 96V86H45L49 70L41 59L44 57Z',
  ),
);
export const CHILDREN = joinShapes(
  drawCircle(34, 9, 9.5),
  drawPath('M28 20H41L45 40L54 64H15L26 40Z'),
  drawRoundLine('M28 24L21 39L11 46M41 24L53 37L56 52M71 43L66 54L57 56M80 43L89 53L90 64', 6),
  drawRoundLine(
    'M28 62L21 78L12 93L4 92M40 62L44 78L50 94H42M73 68L68 82L66 95H59M78 68L85 81L96 90L91 95',
    7.5,
  ),
  drawCircle(74, 28, 8.5),
  drawRoundLine('M75 45V65', 15),
);
export const CYCLIST = joinShapes(
  BICYCLE,
  drawEllipse(51, -37, 7, 8),
  drawRoundLine('M56 -21Q66 -12 67 2', 16),
  drawRoundLine('M53 -22L47 -6L36 2', 6),
  drawRoundLine('M66 4L48 18L54 42H47', 8.5),
);
export const WHEELCHAIR = joinShapes(
  drawCircle(28, 10, 10),
  drawLine('M28 16L32 56H64L80 86L94 79M30 36H56', 8),
  drawLine('M23 41C-6 52 -2 96 33 97C50 97 62 85 64 71', 7),
);
export const RUNNER = joinShapes(
  drawCircle(28, 8, 8.5),
  drawRoundLine('M35 27L43 50', 17),
  drawRoundLine('M31 25L18 41H4M38 23H57L66 38', 8),
  drawRoundLine('M40 52L28 70L23 96M45 52L52 73L77 75', 10),
);
export const HIKER = joinShapes(
  PEDESTRIAN,
  applyTransform('rotate(-10 56 30)', drawRect(50, 16, 17, 30, FIGURE_COLOR, 5)),
);
export const ROAD_WORKER = mirrorShapes(
  12,
  loadIcon('mapillary:warning--roadworks--g1', '#000000'),
);
export const SKIER = loadIcon('mapillary:warning--skiers--g1', '#000000');
export const RIDER = loadIcon('mapillary:regulatory--no-equestrians--g1', '#000000');
export const HORSE_AND_CART = loadIcon('mapillary:regulatory--no-carts--g1', '#030303');
export const DEER = loadIcon('mapillary:warning--wild-animals--g2', '#000000');
export const REINDEER = loadIcon('mapillary:warning--wild-animals--g7', '#000000');
export const SHEEP = loadIcon('mapillary:warning--domestic-animals--g1', '#000000');
export const ELK = joinShapes(
  drawPath(
    'M2 24Q0 20 4 17L16 12L22 11L30 13Q38 7 46 11Q60 15 74 14Q85 15 85 26L87 36L95 40L100 56L96 57L91 44L79 40L75 35L70 43L73 50L62 66H57L67 51L63 44V37L50 39L51 50L60 60L57 63L46 52L42 41L38 40L28 50L20 67H14L23 48L30 36L26 29L21 27L19 34L16 26L8 27Q3 28 2 24Z',
  ),
  drawPath(
    'M17 13L8 10L2 2L7 5V-1L11 4L13 -2L15 4L19 8L22 4V-2L25 3L28 -3L29 3L34 -2L33 4L38 2L32 9L22 13Z',
  ),
);
