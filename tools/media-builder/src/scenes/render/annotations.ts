import { drawArrow } from '../../drawing/arrows';
import { COLORS, WHITE } from '../../drawing/colors';
import { drawBadge, drawCentredIcon } from '../../drawing/glyphs';
import {
  drawCircle,
  fillPath,
  formatPolygon,
  shadeColor,
  transformMarkup,
  type Attributes,
} from '../../drawing/shapes';
import { getBoxGap, type Box } from '../../geometry/box';
import {
  getAngle,
  getDistance,
  interpolatePoint,
  movePose,
  sampleArc,
  sampleRange,
  type Point,
  type Pose,
} from '../../geometry/vector';
import { listBoxes } from '../motion/road-user';
import { getRoadUser, type Scene } from '../scene';
import type { Anchor, AnnotationSpec } from '../schema/scene';

type LineAnnotation = Extract<AnnotationSpec, { type: 'distance' | 'arrow' }>;

/** Tinted areas lie under the road users; lines and badges lie over them. */
interface AnnotationLayers {
  under?: string;
  over?: string;
}

function locateAnchor(scene: Scene, anchor: Anchor, time: number): Point {
  const { x, y } =
    typeof anchor === 'string'
      ? getRoadUser(scene, anchor).getBody(time)
      : scene.layout.frame.mapPose(anchor);
  return { x, y };
}

/** Returns the position of a badge: on a point, or just above a road user. */
function locateBadge(scene: Scene, anchor: Anchor, time: number): Point {
  const point = locateAnchor(scene, anchor, time);
  if (typeof anchor !== 'string') {
    return point;
  }
  const body = getRoadUser(scene, anchor).getBody(time);
  const halfHeight = Math.max(
    ...[-1, 1].map((side) =>
      Math.abs(movePose(body, body.length / 2, (side * body.width) / 2).y - body.y),
    ),
  );
  return { x: point.x, y: point.y - halfHeight - 14 * scene.pointSize };
}

/** Returns the ends of a line, moved out to the edges of the road users that it joins. */
function locateLine(scene: Scene, { from, to }: LineAnnotation, time: number): Point[] {
  const centres = [from, to].map((anchor) => locateAnchor(scene, anchor, time));
  return [from, to].map((anchor, index) => {
    if (typeof anchor !== 'string') {
      return centres[index];
    }
    const boxes = listBoxes(getRoadUser(scene, anchor).getState(time));
    const points = sampleRange(0, 1, 0.002).map((fraction) =>
      interpolatePoint(centres[index], centres[1 - index], fraction),
    );
    return (
      points.findLast((point) => boxes.some((box) => getBoxGap(box, point) < 0.2)) ?? centres[index]
    );
  });
}

function getTint(color: string): Attributes {
  return { 'fill-opacity': 0.33, stroke: color, 'stroke-width': 0.12, 'stroke-linejoin': 'round' };
}

function drawSector(apex: Pose, spread: number, length: number, color: string): string {
  return fillPath(
    formatPolygon([
      apex,
      ...sampleArc(apex, length, apex.angle - spread / 2, apex.angle + spread / 2),
    ]),
    color,
    getTint(color),
  );
}

function getDriverPose(body: Box): Pose {
  return movePose(body, body.length > 5 ? body.length / 2 - 1.2 : 0);
}

function drawBlindSpots(body: Box, rear: Box, color: string): string {
  const driver = getDriverPose(body);
  const drawTowards = (apex: Pose, direction: number, spread: number, length: number): string =>
    drawSector({ ...apex, angle: apex.angle + direction }, spread, length, color);
  if (body.width < 2.4) {
    return drawTowards(driver, 128, 46, 7.5) + drawTowards(driver, -128, 46, 7.5);
  }
  return [
    drawTowards(driver, 0, 100, 4),
    drawTowards(driver, 112, 100, 7.5),
    drawTowards(driver, -135, 36, 7),
    drawTowards(movePose(rear, 4.5 - rear.length / 2), 180, 28, 14),
  ].join('');
}

function drawAnnotation(scene: Scene, annotation: AnnotationSpec, time: number): AnnotationLayers {
  const { pointSize, layout } = scene;
  const color = annotation.color && COLORS[annotation.color];
  const drawText = (text: string | undefined, point: Point, fill?: string): string =>
    text ? transformMarkup(drawBadge(text, fill), point, pointSize) : '';
  switch (annotation.type) {
    case 'zone': {
      const { from, to } = annotation;
      const fill = color ?? COLORS.red;
      return {
        under: layout.frame.drawBand([from.x, to.x], [from.y, to.y], fill, getTint(fill)),
        over: drawText(annotation.text, locateAnchor(scene, interpolatePoint(from, to, 0.5), time)),
      };
    }
    case 'sight': {
      const driver = getDriverPose(getRoadUser(scene, annotation.from).getBody(time));
      const target = annotation.to
        ? locateAnchor(scene, annotation.to, time)
        : movePose({ ...driver, angle: driver.angle + annotation.direction }, 14);
      return {
        under: drawSector(
          { ...driver, angle: getAngle(driver, target) },
          annotation.spread,
          annotation.length ?? getDistance(driver, target),
          color ?? '#FFE27A',
        ),
      };
    }
    case 'blindSpots': {
      const { body, trailer } = getRoadUser(scene, annotation.of).getState(time);
      return { under: drawBlindSpots(body, trailer ?? body, color ?? COLORS.red) };
    }
    case 'distance':
    case 'arrow': {
      const [start, end] = locateLine(scene, annotation, time);
      const middle = interpolatePoint(start, end, 0.5);
      const isVertical = Math.abs(end.y - start.y) > Math.abs(end.x - start.x);
      const besideLine = isVertical
        ? { x: middle.x + 27 * pointSize, y: middle.y }
        : { x: middle.x, y: middle.y - 15 * pointSize };
      const arrow = drawArrow(
        start,
        end,
        color ?? WHITE,
        (annotation.type === 'arrow' ? 3 : 2) * pointSize,
        annotation.type === 'distance',
      );
      return {
        over:
          arrow +
          drawText(annotation.text, getDistance(start, end) < 66 * pointSize ? besideLine : middle),
      };
    }
    case 'text':
      return {
        over: drawText(
          annotation.text,
          locateBadge(scene, annotation.at, time),
          color && shadeColor(color, -0.35),
        ),
      };
    case 'icon': {
      const disc = drawCircle(0, 0, 12, shadeColor(color ?? COLORS.black, -0.2), {
        stroke: WHITE,
        'stroke-width': 1.3,
      });
      return {
        over: transformMarkup(
          disc + drawCentredIcon(annotation.icon, 14, WHITE),
          locateBadge(scene, annotation.at, time),
          pointSize,
        ),
      };
    }
    case 'ring': {
      const { x, y } = locateAnchor(scene, annotation.at, time);
      return {
        over: drawCircle(x, y, annotation.radius, 'none', {
          stroke: color ?? COLORS.red,
          'stroke-width': 2.5 * pointSize,
        }),
      };
    }
  }
}

function listVisibleAnnotations(scene: Scene, time: number): AnnotationSpec[] {
  return scene.spec.annotations.filter(({ show }) => !show || (time >= show[0] && time < show[1]));
}

export function drawAnnotations(scene: Scene, time: number): AnnotationLayers[] {
  return listVisibleAnnotations(scene, time).map((annotation) =>
    drawAnnotation(scene, annotation, time),
  );
}

/** Returns points on the annotations that labels should not cover. */
export function listAnnotationPoints(scene: Scene, time: number): Point[] {
  return listVisibleAnnotations(scene, time).flatMap((annotation) => {
    if (annotation.type === 'text' || annotation.type === 'icon') {
      const { x, y } = locateBadge(scene, annotation.at, time);
      return sampleRange(-20, 20, 10).map((offset) => ({ x: x + offset * scene.pointSize, y }));
    }
    if (annotation.type !== 'distance' && annotation.type !== 'arrow') {
      return [];
    }
    const [start, end] = locateLine(scene, annotation, time);
    return sampleRange(0, 1, 0.05).map((fraction) => interpolatePoint(start, end, fraction));
  });
}
