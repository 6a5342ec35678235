import { getPropBox } from './props';
import { createRandom, type Random } from '../../drawing/random';
import { drawRect, strokePath } from '../../drawing/shapes';
import { getBoxGap, type Box } from '../../geometry/box';
import { getDistance, sampleRange, type Point } from '../../geometry/vector';
import { MAX_SCENE_SECONDS } from '../motion/plan';
import type { Palette } from '../palette';
import type { Scene } from '../scene';
import type { Setting } from '../schema/layout';
import { drawConifer, drawHouse, drawTree } from '../sprites/scenery';

/** Attempts at placing an item, per 1,000 square metres. */
const DENSITIES: Record<Setting, { houses: number; trees: number; coniferShare: number }> = {
  town: { houses: 22, trees: 42, coniferShare: 0 },
  city: { houses: 120, trees: 30, coniferShare: 0 },
  country: { houses: 0.8, trees: 16, coniferShare: 0.35 },
  forest: { houses: 0, trees: 75, coniferShare: 0.7 },
};

/** Scenery is generated in vertical strips of this width, so that a camera can move along a road. */
const STRIP_WIDTH = 84;

interface SceneryItem extends Point {
  radius: number;
  draw(): string;
}

interface ItemKind {
  density: number;
  minimumRadius: number;
  radiusRange: number;
  /** `variant` is a random number in 0..1. */
  draw(point: Point, radius: number, variant: number): string;
}

function listItemKinds(setting: Setting, palette: Palette): ItemKind[] {
  const { houses, trees, coniferShare } = DENSITIES[setting];
  const isCity = setting === 'city';
  const house: ItemKind = {
    density: houses,
    minimumRadius: isCity ? 4.2 : 3.5,
    radiusRange: 1,
    draw: (point, radius, variant) => {
      const color = palette.roofs[Math.floor(variant * palette.roofs.length)];
      return drawHouse(point, radius * 1.65, radius * (isCity ? 1.35 : 1.1), color);
    },
  };
  const tree: ItemKind = {
    density: trees,
    minimumRadius: 1.1,
    radiusRange: setting === 'forest' ? 1.3 : 0.9,
    draw: (point, radius, variant) =>
      (variant < coniferShare ? drawConifer : drawTree)(point, radius, palette),
  };
  return [house, tree];
}

function drawField(random: Random, { x, y }: Point, scene: Scene): SceneryItem {
  const width = 22 + random() * 14;
  const furrows = sampleRange(y - 6, y + 6, 1.5).map(
    (furrowY) => `M${(x - width / 2).toFixed(1)} ${furrowY.toFixed(1)}h${width.toFixed(1)}`,
  );
  return {
    x,
    y,
    radius: width / 2,
    draw: () =>
      drawRect(x, y, width, 15, scene.palette.field, 1.5) +
      strokePath(furrows.join(''), scene.palette.ground, 0.25),
  };
}

/** Places houses and trees clear of roads, props, signs and the paths of road users. */
export class Scenery {
  private readonly strips = new Map<number, SceneryItem[]>();
  private readonly obstacles: Box[];

  constructor(
    private readonly scene: Scene,
    postBoxes: Box[],
  ) {
    const offRoadBodies = scene.roadUsers
      .flatMap((user) => sampleRange(0, MAX_SCENE_SECONDS, 0.5).map((time) => user.getBody(time)))
      .filter((body) => scene.layout.getClearance(body) > 0);
    this.obstacles = [
      ...postBoxes,
      ...offRoadBodies,
      ...scene.spec.props.map((prop) => getPropBox(prop, scene.layout.frame)),
    ];
  }

  draw(view: Box): string {
    const [first, last] = [-1, 1].map((side) =>
      Math.round((view.x + (side * view.length) / 2) / STRIP_WIDTH),
    );
    const items = [];
    for (let index = first; index <= last; index += 1) {
      const strip = this.strips.get(index) ?? this.generateStrip(index);
      this.strips.set(index, strip);
      items.push(...strip.filter((item) => getBoxGap(view, item) < item.radius + 1.5));
    }
    return items.map((item) => item.draw()).join('');
  }

  private generateStrip(index: number): SceneryItem[] {
    const { scenerySeed, layout, palette, view } = this.scene;
    const random = createRandom(`${scenerySeed} ${index}`);
    const height = view.width + 4;
    const items: SceneryItem[] = [];
    for (const kind of listItemKinds(layout.setting, palette)) {
      const attemptCount = (kind.density * STRIP_WIDTH * height) / 1000;
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        const radius = kind.minimumRadius + random() * kind.radiusRange;
        const x = index * STRIP_WIDTH + (random() - 0.5) * (STRIP_WIDTH - 2 * radius - 1);
        const y = view.y + (random() - 0.5) * height;
        if (this.isVacant({ x, y }, radius, items)) {
          const variant = random();
          items.push({ x, y, radius, draw: () => kind.draw({ x, y }, radius, variant) });
        }
      }
    }
    const fields = [-1, 1].map((side) =>
      drawField(
        random,
        { x: (index + (random() - 0.5) / 2) * STRIP_WIDTH, y: side * 16 },
        this.scene,
      ),
    );
    return layout.setting === 'country' ? [...fields, ...items] : items;
  }

  private isVacant(point: Point, radius: number, items: SceneryItem[]): boolean {
    return (
      items.every((item) => getDistance(item, point) > (item.radius + radius) * 1.08) &&
      this.scene.layout.getClearance(point) > radius * 0.85 + 0.5 &&
      this.obstacles.every((box) => getBoxGap(box, point) > radius)
    );
  }
}
