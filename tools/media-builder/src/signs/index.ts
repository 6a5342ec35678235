import { listSignCodes, renderSign } from './catalogue';
import { serializeDrawing } from '../svg/drawing';
import { loadSignposts } from './signposts/load';

export { renderSign } from './catalogue';

/** Returns the SVG documents of all catalogue signs and signposts, by reference. */
export function buildSignImages(contentDirectory: string): Map<string, string> {
  const images = new Map<string, string>();
  for (const code of listSignCodes()) {
    images.set(`signs/${code}`, serializeDrawing(renderSign(code)));
  }
  for (const [key, drawing] of loadSignposts(contentDirectory)) {
    images.set(`signposts/${key}`, serializeDrawing(drawing));
  }
  return images;
}
