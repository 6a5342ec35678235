/** Sign outlines. A frame gives its foreground colour to shapes that have no colour of their own. */
import {
  BLACK,
  BLUE,
  COLOR_SCHEMES,
  GREY,
  RED,
  WHITE,
  YELLOW,
  type ColorSchemeName,
} from './colors';
import {
  applyColor,
  drawArrow,
  drawCircle,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  embedDrawing,
  mirrorShapes,
  repeatShape,
} from './shapes';
import type { Drawing } from '../svg/drawing';

export function createDrawing(width: number, height: number, ...shapes: string[]): Drawing {
  return { width, height, body: applyColor(BLACK, ...shapes) };
}

export function mirrorDrawing({ width, height, body }: Drawing): Drawing {
  return { width, height, body: mirrorShapes(width / 2, body) };
}

const TRIANGLE_OUTLINE =
  'M43.1 4C46.2 -1.3 53.8 -1.3 56.9 4L98.9 77C102 82.3 98.2 89 92 89H8C1.8 89 -2 82.3 1.1 77Z';

/** 100 × 89. The yellow field has the corners (50, 11), (10, 80) and (90, 80). */
export function createWarningSign(...shapes: string[]): Drawing {
  const border = drawPath(`${TRIANGLE_OUTLINE}M50 11L10.3 79.8H89.7Z`, RED);
  return createDrawing(100, 89, drawPath('M50 5L5 84H95Z', YELLOW), ...shapes, border);
}

/** 100 × 100. The yellow field has the radius 38.5. */
export function createProhibitorySign(...shapes: string[]): Drawing {
  return createDrawing(
    100,
    100,
    drawCircle(50, 50, 45, YELLOW),
    ...shapes,
    drawRing(50, 50, 44.25, 11.5, RED),
  );
}

/** 100 × 100. */
export function createMandatorySign(...shapes: string[]): Drawing {
  return createDrawing(
    100,
    100,
    drawCircle(50, 50, 50, BLUE),
    drawRing(50, 50, 48.3, 2.2, WHITE),
    applyColor(WHITE, ...shapes),
  );
}

export function createPanel(
  schemeName: ColorSchemeName,
  width: number,
  height: number,
  ...shapes: string[]
): Drawing {
  const { background, border, foreground } = COLOR_SCHEMES[schemeName];
  // A white border needs a coloured edge to be visible on a white page.
  const edgeColor = [border, background].find((color) => color !== WHITE) ?? GREY;
  return createDrawing(
    width,
    height,
    drawRect(0, 0, width, height, edgeColor, 6),
    drawRect(0.75, 0.75, width - 1.5, height - 1.5, border, 5.3),
    drawRect(3, 3, width - 6, height - 6, background, 3.2),
    applyColor(foreground, ...shapes),
  );
}

/** Adds the red diagonal that ends what a rectangular `sign` began. */
export function addEndStripe({ width, height, body }: Drawing, cornerInset = 3): Drawing {
  const [right, bottom] = [width - 3, height - 3];
  const stripe = `M3 ${bottom}v${-cornerInset}L${right - cornerInset} 3H${right}v${cornerInset}L${3 + cornerInset} ${bottom}Z`;
  return { width, height, body: body + drawPath(stripe, RED) };
}

/** A white panel with grey `shapes` under four black diagonals. */
export function createEndPanel(width: number, height: number, ...shapes: string[]): Drawing {
  return createPanel(
    'borderless',
    width,
    height,
    applyColor(GREY, ...shapes),
    repeatShape(4, (index) =>
      drawPath(`M${2 + index * 6} ${height}h3L${width - 20 + index * 6} 0h-3Z`),
    ),
  );
}

/** 100 × 100, blue with a white field from 19 to 81. */
export function createServiceSign(...shapes: string[]): Drawing {
  return createPanel('blue', 100, 100, drawRect(19, 19, 62, 62), applyColor(BLACK, ...shapes));
}

/** Stacks `drawings` from top to bottom, aligned on the left. */
export function stackDrawings(...drawings: Drawing[]): Drawing {
  return drawings.reduce((stack, drawing) => ({
    width: Math.max(stack.width, drawing.width),
    height: stack.height + drawing.height,
    body: stack.body + embedDrawing(drawing, 0, stack.height),
  }));
}

/** 170 × 66, with a slanted right edge and an arrow along it. */
export function createExitPanel(schemeName: ColorSchemeName, ...shapes: string[]): Drawing {
  const { background, border, foreground } = COLOR_SCHEMES[schemeName];
  return createDrawing(
    170,
    66,
    drawPath('M0 0H170L132 66H0Z', background),
    drawRoundLine('M2 2H166.5L130.8 64H2Z', 2.2, border),
    applyColor(foreground, drawArrow('M121 55L141 20', 5), ...shapes),
  );
}
