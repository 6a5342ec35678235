import type { Tile } from './contact-sheet';
import type { Film } from '../content/course';
import { parseReference, type Library } from '../content/library';
import { drawCentredText } from '../drawing/glyphs';
import {
  drawCircle,
  drawRect,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  transformMarkup,
} from '../drawing/shapes';
import { sampleRange, type Point } from '../geometry/vector';
import { projectMarkup } from '../scenes/render/renderer';
import { getView, type Scene } from '../scenes/scene';
import { listTapAreas } from '../scenes/tap-areas';

const OVERLAY_COLOR = '#FF00C8';
const GRID_STEP = 5;

function appendMarkup(document: string, markup: string): string {
  return document.replace('</svg>', `${markup}</svg>`);
}

function listGridValues(centre: number, size: number): number[] {
  const [start, end] = [-1, 1].map(
    (side) => Math.round((centre + (side * size) / 2) / GRID_STEP) * GRID_STEP,
  );
  return sampleRange(start, end, GRID_STEP);
}

function drawGrid(scene: Scene, time: number): string {
  const { pointSize } = scene;
  const { frame } = scene.layout;
  const view = getView(scene, time);
  const style = { color: `${OVERLAY_COLOR}77`, width: 0.6 * pointSize };
  const drawNumber = (value: number, point: Point): string =>
    transformMarkup(
      drawRect(0, 0, 19, 12, '#fff', 2) + drawCentredText(String(value), 11, '#000'),
      frame.mapPose(point),
      pointSize,
    );
  const columns = listGridValues(view.x, view.length).map(
    (x) =>
      frame.drawLineAcross(x, [view.y - view.width / 2, view.y + view.width / 2], style) +
      drawNumber(x, { x, y: view.y - view.width / 2 + 7 * pointSize }),
  );
  const rows = listGridValues(view.y, view.width).map(
    (y) =>
      frame.drawLineAlong([view.x - view.length, view.x + view.length], y, style) +
      drawNumber(y, { x: view.x - view.length / 2 + 11 * pointSize, y }),
  );
  return projectMarkup([...columns, ...rows].join(''), view);
}

function drawTapAreas(scene: Scene, ids: (string | undefined)[]): string {
  return listTapAreas(scene)
    .filter(({ id }) => ids.includes(id))
    .map(({ x, y, radius }) =>
      drawCircle(x * PICTURE_WIDTH, y * PICTURE_HEIGHT, radius * PICTURE_WIDTH, 'none', {
        stroke: OVERLAY_COLOR,
        'stroke-width': 3,
      }),
    )
    .join('');
}

/** Shows a picture, with rings around the answers of the exercises that use it. */
export function createPictureTile(library: Library, reference: string, showsGrid: boolean): Tile {
  const document = library.renderPicture(reference);
  const { kind, key, time } = parseReference(reference);
  if (kind !== 'scenes') {
    return { caption: reference, document };
  }
  const { scene } = library.getRenderer(key);
  const answerIds = library.course.exercises
    .filter((exercise) => exercise.scene === key && time === 0)
    .flatMap(({ order, target }) => [...order, target]);
  return {
    caption: reference,
    document: appendMarkup(
      document,
      drawTapAreas(scene, answerIds) + (showsGrid ? drawGrid(scene, time) : ''),
    ),
  };
}

/** Shows the frame halfway through each caption. */
export function createFilmTiles(
  library: Library,
  { scene: sceneKey, captions, durationSec }: Film,
  showsGrid: boolean,
): Tile[] {
  const renderer = library.getRenderer(sceneKey);
  const renderFrame = renderer.createFrameRenderer(durationSec);
  return captions.map(({ at, en }, index) => {
    const time = (at + (captions[index + 1]?.at ?? durationSec)) / 2;
    return {
      caption: `${time.toFixed(1)} s: ${en}`,
      document: appendMarkup(renderFrame(time), showsGrid ? drawGrid(renderer.scene, time) : ''),
    };
  });
}
