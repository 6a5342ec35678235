import type { Drawing } from '../svg/drawing';

/** Draws a sign that shows a number, with a default for the catalogue's picture. */
type ValueSign = (value?: string) => Drawing;

/** Signs by code (`A1`) or named variant (`A1-right`). */
export type SignGroup = Record<string, Drawing | ValueSign>;
