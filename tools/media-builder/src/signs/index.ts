import { listSignCodes, renderSign } from './catalogue';
import { serializeDrawing } from '../svg/drawing';
import { loadSignposts } from './signposts/load';

export { renderSign } from './catalogue';

const SIGN_PREFIX = 'signs/';

interface SignImageOptions {
  contentDirectory: string;
  /** The course's picture references. Only those under `signs/` are read. */
  references: Iterable<string>;
}

/** Returns SVG documents by reference: all catalogue signs, referenced variants and signposts. */
export function buildSignImages({
  contentDirectory,
  references,
}: SignImageOptions): Map<string, string> {
  const referencedSigns = [...references]
    .filter((reference) => reference.startsWith(SIGN_PREFIX))
    .map((reference) => reference.slice(SIGN_PREFIX.length));

  const images = new Map<string, string>();
  for (const sign of new Set([...listSignCodes(), ...referencedSigns])) {
    images.set(SIGN_PREFIX + sign, serializeDrawing(renderSign(sign)));
  }
  for (const [key, drawing] of loadSignposts(contentDirectory)) {
    images.set(`signposts/${key}`, serializeDrawing(drawing));
  }
  return images;
}
