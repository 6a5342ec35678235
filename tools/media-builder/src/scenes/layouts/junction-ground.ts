import { sampleArc } from '../../geometry/vector';
import type { Palette } from '../palette';
import { ARM_LENGTH, type Arm, type Arms } from './arms';
import type { RoadHalf } from './cross-section';
import { drawCrossing, drawGiveWayLine, drawStopLine } from './crossings';
import {
  drawCyclePaths,
  drawLaneArrows,
  drawLaneLines,
  drawLaneSymbols,
  drawShoulder,
} from './lane-markings';
import { rotateDirection } from '../schema/common';

const CYCLE_BOX_LENGTH = 4;

export function getCornerRadius(first: Arm, second: Arm, cornerRadius: number): number {
  return first.spec.driveway || second.spec.driveway ? 2.4 : cornerRadius;
}

/** Returns the x of the line at which motor traffic waits. */
export function getLineX({ hasSignal, crossing, mouthX, spec, section }: Arm): number {
  if (hasSignal) {
    return (crossing?.span[0] ?? mouthX - 1) - 1 - (spec.cycleBox ? CYCLE_BOX_LENGTH : 0);
  }
  return mouthX - (spec.driveway && section.isUrban ? 1.7 : 0.6);
}

/** Fills the arm out to `edge`, with the rounded corner between it and the arm on its right. */
function drawSurface(
  arms: Arms,
  arm: Arm,
  edge: 'kerb' | 'outerEdge',
  cornerRadius: number,
  fill: string,
): string {
  const { frame, section, direction } = arm;
  const band = frame.drawBand([-ARM_LENGTH, 0.1], [-section.far[edge], section.near[edge]], fill);
  const rightArm = arms[rotateDirection(direction, -1)];
  if (!rightArm) {
    return band;
  }
  const radius = Math.max(
    0.3,
    getCornerRadius(arm, rightArm, cornerRadius) - (section.near[edge] - section.near.kerb),
  );
  const centre = { x: -rightArm.section.far[edge] - radius, y: section.near[edge] + radius };
  const outline = [
    { x: centre.x, y: 0 },
    ...sampleArc(centre, radius, -90, 0, 9),
    { x: 0, y: centre.y },
    { x: 0, y: 0 },
  ];
  return band + frame.drawPolygon(outline, fill);
}

function isMinorArm(arm: Arm | undefined): boolean {
  return (
    !arm || Boolean(arm.spec.driveway || arm.spec.gravel) || (arm.spec.line ?? 'none') !== 'none'
  );
}

function drawWaitingLine(arm: Arm, palette: Palette): string {
  const { frame, spec, hasSignal } = arm;
  const { near } = arm.section;
  const lineX = getLineX(arm);
  if (hasSignal && spec.cycleBox) {
    const frontX = lineX + CYCLE_BOX_LENGTH;
    return (
      frame.drawBand([lineX, frontX], [near.innerEdge, near.kerb], palette.cyclePath) +
      drawStopLine(frame, near, lineX) +
      drawStopLine(frame, near, frontX)
    );
  }
  if (hasSignal || spec.line === 'stop') {
    return drawStopLine(frame, near, lineX - 0.2);
  }
  return spec.line === 'giveWay' ? drawGiveWayLine(frame, near, () => lineX + 0.2) : '';
}

function drawArmMarkings(arms: Arms, arm: Arm, cornerRadius: number, palette: Palette): string {
  const { frame, section, crossing, mouthX, direction } = arm;
  const leftArm = arms[rotateDirection(direction, 1)];
  const rightArm = arms[rotateDirection(direction, -1)];
  const waitX = Math.min(getLineX(arm), crossing?.span[0] ?? 0);
  const isThroughRoad =
    !isMinorArm(arm) && !crossing && !arm.hasSignal && isMinorArm(leftArm) && isMinorArm(rightArm);
  const hasContinuousLines =
    isThroughRoad && section.near.innerEdge <= 0 && !section.options.cycleLane;
  const stretch = {
    frame,
    section,
    span: [hasContinuousLines ? -1.75 : waitX - 1, -ARM_LENGTH] as const,
  };
  const drawEdge = (half: RoadHalf, neighbour: Arm | undefined): string =>
    drawShoulder(
      {
        frame,
        section,
        span: [neighbour ? mouthX - getCornerRadius(arm, neighbour, cornerRadius) : 0, -ARM_LENGTH],
      },
      half,
      palette,
    );
  return [
    drawEdge(section.near, rightArm),
    drawEdge(section.far, leftArm),
    drawLaneLines(stretch, palette),
    drawLaneSymbols(stretch, waitX - 11),
    drawLaneArrows(stretch, waitX - 3.5),
    drawLaneArrows(stretch, waitX - 13),
    drawCrossing(frame, section, crossing),
    drawWaitingLine(arm, palette),
  ].join('');
}

/** Draws a gravel surface, and the pavement that continues across a driveway. */
function drawMinorSurface(arms: Arms, arm: Arm, cornerRadius: number, palette: Palette): string {
  const { frame, section, spec, mouthX } = arm;
  if (!spec.gravel && !spec.driveway) {
    return '';
  }
  const radius = getCornerRadius(arm, arm, cornerRadius);
  const { near, far } = section;
  const outline = [
    { x: -ARM_LENGTH, y: near.kerb },
    ...sampleArc({ x: mouthX - radius, y: near.kerb + radius }, radius, -90, 0, 9),
    ...sampleArc({ x: mouthX - radius, y: -far.kerb - radius }, radius, 0, 90, 9),
    { x: -ARM_LENGTH, y: -far.kerb },
  ];
  const fill = spec.gravel || !section.isUrban ? palette.gravel : '#9AA2AD';
  const surface = frame.drawPolygon(outline, fill, { stroke: fill, 'stroke-width': 0.06 });
  const street = arms[rotateDirection(arm.direction, 1)];
  if (!spec.driveway || !section.isUrban || !street) {
    return surface;
  }
  const span = [-near.kerb - radius - 0.2, near.kerb + radius + 0.2] as const;
  const pavement = street.frame.drawBand(
    span,
    [street.section.near.kerb - 0.03, street.section.near.outerEdge],
    palette.pavement,
  );
  return (
    surface +
    pavement +
    drawCyclePaths({ ...street, span: [span[0] - 0.1, span[1] + 0.1] }, palette)
  );
}

export function drawJunction(arms: Arms, cornerRadius: number, palette: Palette): string {
  const armList = Object.values(arms);
  const roadColor = armList.every((arm) => arm.spec.gravel) ? palette.gravel : palette.asphalt;
  const layers: ((arm: Arm) => string)[] = [
    (arm) =>
      drawSurface(
        arms,
        arm,
        'outerEdge',
        cornerRadius,
        arm.section.isUrban ? palette.pavement : palette.verge,
      ),
    (arm) => drawCyclePaths({ ...arm, span: [0.1, -ARM_LENGTH] }, palette),
    (arm) => drawSurface(arms, arm, 'kerb', cornerRadius, roadColor),
    (arm) => drawMinorSurface(arms, arm, cornerRadius, palette),
    (arm) => (arm.spec.driveway ? '' : drawArmMarkings(arms, arm, cornerRadius, palette)),
  ];
  return layers.flatMap((drawLayer) => armList.map(drawLayer)).join('');
}
