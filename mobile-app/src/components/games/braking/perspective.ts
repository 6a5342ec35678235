import { PICTURE_ASPECT_RATIO } from '../../../models/pictures';

// The camera follows the car above the centre line. Positions in the picture are in scene units;
// positions on the road are in metres, with `depth` measured from the camera.

export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = SCENE_WIDTH / PICTURE_ASPECT_RATIO;
export const SCENE_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;
export const HORIZON_Y = 84;

export const CAR_REAR_DEPTH = 20;
export const CAR_FRONT_DEPTH = 24.4;
export const LANE_CENTRE_OFFSET = 1.7;

const FOCAL_LENGTH = 760;
const CAMERA_HEIGHT = 4;

/** The depth of the road at the bottom edge of the picture. */
export const NEAREST_DEPTH = (FOCAL_LENGTH * CAMERA_HEIGHT) / (SCENE_HEIGHT - HORIZON_Y);

interface ProjectedPoint {
  x: number;
  y: number;
  unitsPerMetre: number;
}

/** Projects the point on the ground that lies `offset` metres right of the centre line. */
export function projectPoint(offset: number, depth: number): ProjectedPoint {
  'worklet';
  const unitsPerMetre = FOCAL_LENGTH / depth;
  return {
    x: SCENE_WIDTH / 2 + offset * unitsPerMetre,
    y: HORIZON_Y + CAMERA_HEIGHT * unitsPerMetre,
    unitsPerMetre,
  };
}
