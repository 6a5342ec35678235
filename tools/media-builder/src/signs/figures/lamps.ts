import { applyTransform, drawCircle, drawRoundLine, repeatAround } from '../shapes';

export const LAMP_RED = '#ff3038';
export const LAMP_GREEN = '#1fc46b';
export const LAMP_BLUE = '#2a7fff';
export const LAMP_OFF = '#3b3a40';

/** A lit lamp with rays, which reach 1.6 times `radius`. */
export function drawFlashingLamp(x: number, y: number, radius: number, color: string): string {
  const ray = drawRoundLine('M0 -12.7V-15.5', 1.6, color);
  return applyTransform(
    `translate(${x} ${y}) scale(${radius / 10})`,
    drawCircle(0, 0, 10, color),
    repeatAround(12, 0, 0, ray),
  );
}
