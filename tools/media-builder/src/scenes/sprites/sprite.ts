/** Sprites are in metres, centred on the origin and pointing along the x axis. */
export type Sprite = (style: SpriteStyle) => string;

export interface SpriteStyle {
  color: string;
  /** Phase of a walking figure's step, from -1 to 1. */
  stride: number;
  arms: 'down' | 'out' | 'up';
}
