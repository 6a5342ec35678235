import type { Sprite, SpriteStyle } from './sprite';
import { COLORS, INK, WHITE } from '../../drawing/colors';
import {
  drawBothSides,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  ROUND_ENDS,
  shadeColor,
  strokePath,
  transformMarkup,
} from '../../drawing/shapes';
import { ORIGIN } from '../../geometry/vector';

const SKIN = '#EDBE98';
const HAIR = '#5A3B26';
const TYRE = '#0E1116';
const OUTLINE = { stroke: INK, 'stroke-width': 0.06 };
const LIGHT_OUTLINE = { stroke: '#C9D0D8', 'stroke-width': 0.05 };

function enlargeSprite(markup: string, scale = 1.3): string {
  return transformMarkup(markup, ORIGIN, scale);
}

function drawArm({ color, arms, stride }: SpriteStyle, side: number): string {
  const isRaised = arms === 'up' && side === 1;
  const handX = isRaised ? 0.95 : 0.08 - side * stride * 0.35;
  const hand = arms === 'out' ? { x: 0, y: side * 1.45 } : { x: handX, y: side * 0.58 };
  return (
    strokePath(
      `M0 ${side * 0.5}L${hand.x.toFixed(2)} ${hand.y}`,
      shadeColor(color, -0.15),
      0.27,
      ROUND_ENDS,
    ) + drawCircle(hand.x + 0.06, hand.y, 0.14, SKIN)
  );
}

function drawPerson(style: SpriteStyle, headColor = HAIR): string {
  const parts = [
    drawBothSides((side) =>
      drawEllipse(0.15 + side * style.stride * 0.35, side * 0.22, 0.34, 0.15, INK),
    ),
    drawBothSides((side) => drawArm(style, side)),
    drawEllipse(0, 0, 0.38, 0.62, style.color, OUTLINE),
    drawCircle(0.14, 0, 0.26, SKIN),
    drawCircle(0.02, 0, 0.26, headColor),
  ];
  return enlargeSprite(parts.join(''));
}

function drawRider(x: number, handX: number, color: string, helmetColor: string): string {
  return [
    strokePath(`M${handX} -0.5V0.5`, '#C9D0D8', 0.11, ROUND_ENDS),
    strokePath(
      `M${handX} -0.38L${x} -0.4M${handX} 0.38L${x} 0.4`,
      shadeColor(color, -0.12),
      0.21,
      ROUND_ENDS,
    ),
    drawEllipse(x - 0.1, 0, 0.38, 0.5, color, OUTLINE),
    drawEllipse(x + 0.12, 0, 0.3, 0.26, helmetColor, OUTLINE),
  ].join('');
}

function drawWheels(length: number, width: number): string {
  return drawRect(0, 0, length, width, TYRE, width / 2, { stroke: '#E4E8ED', 'stroke-width': 0.1 });
}

/** Draws a four-legged animal; its head is at the front quarter of `length`. */
function drawAnimal(length: number, width: number, color: string, stride: number): string {
  const darkColor = shadeColor(color, -0.3);
  const drawLegs = (side: number): string =>
    [0.12, -0.32]
      .map((position) =>
        drawEllipse(
          length * (position + side * stride * 0.05 * Math.sign(position)),
          side * width * 0.4,
          length * 0.08,
          width * 0.11,
          darkColor,
        ),
      )
      .join('');
  return [
    drawBothSides(drawLegs),
    drawEllipse(length * -0.45, 0, length * 0.07, width * 0.1, darkColor),
    drawEllipse(length * -0.1, 0, length * 0.33, width * 0.46, color, LIGHT_OUTLINE),
    drawEllipse(length * 0.2, 0, length * 0.17, width * 0.24, color),
    drawBothSides((side) =>
      drawEllipse(length * 0.3, side * width * 0.27, length * 0.025, width * 0.15, darkColor),
    ),
    drawEllipse(length * 0.38, 0, length * 0.125, width * 0.2, shadeColor(color, 0.12)),
    drawEllipse(0, 0, length * 0.3, width * 0.06, darkColor),
  ].join('');
}

export const PEOPLE_SPRITES = {
  motorcycle: ({ color }) =>
    drawWheels(2.8, 0.3) +
    fillPath('M1.1 0Q1 -0.42 0.4 -0.4L-1.15 -0.2V0.2L0.4 0.4Q1 0.42 1.1 0Z', color) +
    drawRect(-0.65, 0, 0.7, 0.34, INK, 0.15) +
    drawRider(-0.1, 0.55, color, WHITE),
  moped: ({ color }) =>
    drawWheels(2.4, 0.24) +
    drawRect(0.65, 0, 0.5, 0.66, color, 0.24) +
    drawRect(-0.5, 0, 1.1, 0.6, color, 0.25) +
    drawRect(-0.92, 0, 0.42, 0.52, INK, 0.1, LIGHT_OUTLINE) +
    drawRider(-0.15, 0.5, color, WHITE),
  cyclist: ({ color }) =>
    enlargeSprite(drawWheels(2.1, 0.12) + drawRider(-0.1, 0.5, color, WHITE), 1.2),
  eScooter: ({ color }) =>
    drawWheels(1.7, 0.14) +
    drawRect(-0.1, 0, 1.2, 0.3, COLORS.silver, 0.1) +
    drawRider(0, 0.55, color, HAIR),
  pedestrian: (style) => drawPerson(style),
  child: (style) =>
    transformMarkup(
      drawRect(-0.4, 0, 0.45, 0.7, COLORS.green, 0.15) + drawPerson(style, '#A8642A'),
      ORIGIN,
      0.74,
    ),
  caneUser: (style) =>
    strokePath('M0.2 0.55L1.6 0.2', INK, 0.2, ROUND_ENDS) +
    strokePath('M0.2 0.55L1.6 0.2', WHITE, 0.11, ROUND_ENDS) +
    drawPerson(style, '#D5D9DE'),
  wheelchairUser: ({ color }) =>
    enlargeSprite(
      drawBothSides(
        (side) =>
          drawRect(-0.15, side * 0.62, 1.2, 0.16, TYRE, 0.08, LIGHT_OUTLINE) +
          drawRect(0.35, side * 0.17, 0.85, 0.27, '#2F4F7F', 0.13),
      ) +
        drawRect(-0.5, 0, 0.3, 1.1, INK, 0.1) +
        drawEllipse(-0.2, 0, 0.32, 0.54, color, OUTLINE) +
        drawCircle(-0.15, 0, 0.27, HAIR),
    ),
  pramPusher: (style) =>
    strokePath('M0.2 -0.35H-0.4V0.35H0.2', INK, 0.09) +
    drawRect(0.55, 0, 1.15, 0.8, COLORS.white, 0.35, OUTLINE) +
    drawRect(0.82, 0, 0.62, 0.8, '#2F6FB5', 0.3) +
    transformMarkup(drawPerson(style), { x: -0.7, y: 0 }),
  policeOfficer: (style) =>
    drawPerson({ ...style, color: '#DDF03A' }, '#14284F') +
    drawEllipse(0.33, 0, 0.12, 0.22, INK) +
    drawCircle(0.02, 0, 0.17, WHITE),
  roadWorker: (style) => drawPerson({ ...style, color: '#FF7A1A' }, COLORS.yellow),
  horseRider: ({ color, stride }) =>
    drawAnimal(3.4, 1.1, '#A5683C', stride) +
    drawEllipse(-0.2, 0, 0.33, 0.56, color, OUTLINE) +
    drawCircle(-0.15, 0, 0.26, INK),
  elk: ({ stride }) =>
    drawAnimal(3.6, 1.3, '#6B4A33', stride) +
    drawBothSides((side) =>
      fillPath(
        `M1.15 ${side * 0.15}L0.75 ${side * 0.9}L1.05 ${side * 0.75}L1.15 ${side * 1.1}L1.33 ${side * 0.78}L1.6 ${side}L1.5 ${side * 0.5}Z`,
        '#EADBB8',
        OUTLINE,
      ),
    ),
  deer: ({ stride }) =>
    drawAnimal(2.3, 0.8, '#BC7F48', stride) + drawEllipse(-0.92, 0, 0.13, 0.18, WHITE),
  boar: ({ stride }) => drawAnimal(2, 1.1, '#54463E', stride) + drawCircle(0.97, 0, 0.1, '#D9A79A'),
  dog: ({ stride }) => drawAnimal(1.5, 0.6, '#D9A85F', stride),
  ball: () => drawCircle(0, 0, 0.4, COLORS.red, OUTLINE) + drawEllipse(0, 0, 0.14, 0.37, WHITE),
} satisfies Record<string, Sprite>;
