import { drawBadge } from '../../drawing/glyphs';
import { drawDocument, drawElement, PICTURE_WIDTH, transformMarkup } from '../../drawing/shapes';
import { getBoxGap, type Box } from '../../geometry/box';
import { movePose, sampleRange } from '../../geometry/vector';
import { getView, type Scene } from '../scene';
import { drawAnnotations } from './annotations';
import { chooseLabelOffsets, type LabelOffsets } from './labels';
import type { Moment } from './moment';
import { createPosts, drawPost, type Post, type Signposts } from './posts';
import { drawProp } from './props';
import {
  BEAM_GRADIENT,
  createActor,
  drawActor,
  drawBeam,
  drawLamps,
  type Actor,
} from './road-users';
import { drawRoute, sampleRoute } from './routes';
import { Scenery } from './scenery';
import { drawTramRails } from './tram-rails';
import { drawWeather, fillView } from './weather';

const NIGHT_COLOR = '#060B1C';
const FLASH_PERIOD_SECONDS = 0.75;

/** Maps `markup` from metres to the pixels of the picture that shows `view`. */
export function projectMarkup(markup: string, view: Box): string {
  const scale = PICTURE_WIDTH / view.length;
  return transformMarkup(
    markup,
    { x: (view.length / 2 - view.x) * scale, y: (view.width / 2 - view.y) * scale },
    scale,
  );
}

/** Renders a scene as SVG documents, and keeps the parts that all its moments share. */
export class SceneRenderer {
  private readonly posts: Post[];
  private readonly postBoxes: Box[];
  private readonly scenery: Scenery;
  private readonly ground: string;

  constructor(
    readonly scene: Scene,
    signposts: Signposts = new Map(),
  ) {
    const { layout, palette, spec } = scene;
    this.posts = createPosts(scene, signposts);
    this.postBoxes = this.posts.map((post) => post.box);
    this.scenery = new Scenery(scene, this.postBoxes);
    this.ground =
      layout.drawGround(palette) +
      scene.roadUsers.map((user) => drawTramRails(user, layout)).join('') +
      spec.props.map((prop) => drawProp(prop, layout.frame, palette)).join('');
  }

  renderStill(time: number): string {
    const { routes } = this.scene.spec;
    const moment = {
      time,
      isFlashOn: true,
      showsRoutes: routes === 'always' || (routes === 'start' && time === 0),
    };
    return this.renderMoment(
      moment,
      this.createActors(time),
      chooseLabelOffsets(this.scene, this.postBoxes, [time]),
    );
  }

  /** Renders the start with routes but without the labelled road users, which the game animates. */
  renderGameBackground(): string {
    const actors = this.createActors(0).filter(({ user }) => !user.label);
    return this.renderMoment({ time: 0, isFlashOn: true, showsRoutes: true }, actors, new Map());
  }

  createFrameRenderer(durationSeconds: number): (time: number) => string {
    const labelOffsets = chooseLabelOffsets(
      this.scene,
      this.postBoxes,
      sampleRange(0, durationSeconds, 0.5),
    );
    const showsRoutes = this.scene.spec.routes === 'always';
    return (time) => {
      const isFlashOn = time % FLASH_PERIOD_SECONDS < FLASH_PERIOD_SECONDS * 0.6;
      return this.renderMoment(
        { time, isFlashOn, showsRoutes },
        this.createActors(time),
        labelOffsets,
      );
    };
  }

  private createActors(time: number): Actor[] {
    return this.scene.roadUsers.map((user) => createActor(user, this.scene.spec, time));
  }

  private drawLabel({ user, state }: Actor, labelOffsets: LabelOffsets, view: Box): string {
    const offset = labelOffsets.get(user);
    if (!user.label || !offset || getBoxGap(view, state.body) > state.body.length / 2) {
      return '';
    }
    const { x, y } = movePose(state.body, offset.x, offset.y);
    return transformMarkup(drawBadge(user.label), { x, y }, this.scene.pointSize);
  }

  private renderMoment(moment: Moment, actors: Actor[], labelOffsets: LabelOffsets): string {
    const { scene } = this;
    const { pointSize, spec } = scene;
    const view = getView(scene, moment.time);
    const annotations = drawAnnotations(scene, moment.time);
    const beams = actors.map(drawBeam).join('');
    const routeUsers = moment.showsRoutes ? scene.roadUsers : [];
    const layers = [
      fillView(view, scene.palette.ground),
      this.scenery.draw(view),
      this.ground,
      spec.night ? fillView(view, NIGHT_COLOR, 0.62) : '',
      beams,
      ...annotations.map(({ under }) => under),
      ...routeUsers.map((user) =>
        drawRoute(sampleRoute(user, moment.time, view, pointSize), user.color, pointSize),
      ),
      ...actors.map((actor) => drawActor(actor, moment)),
      scene.layout.drawOverhead?.(moment.time),
      spec.night ? fillView(view, NIGHT_COLOR, 0.25) : '',
      drawWeather(scene, view),
      ...actors.map((actor) => drawLamps(actor, moment)),
      ...this.posts.map((post) => drawPost(post, pointSize, moment)),
      ...annotations.map(({ over }) => over),
      ...actors.map((actor) => this.drawLabel(actor, labelOffsets, view)),
    ];
    return drawDocument(
      (beams && drawElement('defs', {}, BEAM_GRADIENT)) + projectMarkup(layers.join(''), view),
    );
  }
}
