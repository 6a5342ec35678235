/** SVG markup and its size. The origin of `body` is the top left corner. */
export interface Drawing {
  width: number;
  height: number;
  body: string;
}

export function roundNumber(value: number, decimalCount = 2): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function serializeDrawing({ width, height, body }: Drawing): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>\n`;
}
