import { DOMParser, onWarningStopParsing, XMLSerializer, type Element } from '@xmldom/xmldom';

import { INCLUDES } from './includes';
import { runWithContext } from '../content/errors';
import {
  ASPECT_RATIO,
  drawDocument,
  drawElement,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  transformMarkup,
} from '../drawing/shapes';
import { ORIGIN } from '../geometry/vector';
import { roundNumber } from '../svg/drawing';
import { parseSvg } from '../svg/figure';

const BACKGROUND_COLOR = '#EEF2F6';
const PLAIN_ELEMENTS = [
  'g',
  'defs',
  'use',
  'path',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'linearGradient',
  'radialGradient',
  'stop',
];
const INHERITED_ATTRIBUTES = ['fill', 'font-size', 'font-weight', 'text-anchor'];

function parseXml(source: string): Element {
  const root = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    source.trim(),
    'text/xml',
  ).documentElement;
  if (!root) {
    throw new Error('expected an <svg> element');
  }
  return root;
}

function readAttributes(element: Element): Record<string, string> {
  const inherited = Object.entries(
    element.parentElement ? readAttributes(element.parentElement) : {},
  ).filter(([name]) => INHERITED_ATTRIBUTES.includes(name));
  return Object.fromEntries([
    ...inherited,
    ...[...element.attributes].map(({ name, value }) => [name, value]),
  ]);
}

function expandElement(element: Element): void {
  if (PLAIN_ELEMENTS.includes(element.tagName)) {
    return;
  }
  const expand = INCLUDES[element.tagName];
  if (!expand) {
    throw new Error(
      `unsupported element; available: ${[...PLAIN_ELEMENTS, ...Object.keys(INCLUDES)].join(', ')}`,
    );
  }
  const attributes = readAttributes(element);
  const { id, transform, opacity } = attributes;
  const markup = expand(attributes, (element.textContent ?? '').trim().replace(/\s+/g, ' '));
  element.parentNode?.replaceChild(
    parseXml(
      drawElement(
        'g',
        { xmlns: element.namespaceURI ?? undefined, id, transform, opacity },
        markup,
      ),
    ),
    element,
  );
}

/** Turns a diagram's source into a picture of plain paths, with its text and includes expanded. */
export function compileDiagram(source: string): string {
  const root = parseXml(source);
  const [left, top, width, height] = (root.getAttribute('viewBox') ?? '')
    .split(/[\s,]+/)
    .map(Number);
  if (left !== 0 || top !== 0 || !(Math.abs(width / height - ASPECT_RATIO) < 0.005)) {
    throw new Error(
      `viewBox: expected a 14:9 box such as "0 0 420 270", received "${root.getAttribute('viewBox')}"`,
    );
  }
  // Children come first, so that an unsupported element inside an include is reported too.
  for (const element of [...root.getElementsByTagName('*')].reverse()) {
    runWithContext(`line ${element.lineNumber}: <${element.tagName}>`, () =>
      expandElement(element),
    );
  }
  const content = [...root.childNodes]
    .map((node) => new XMLSerializer().serializeToString(node))
    .join('');
  const background = drawElement('rect', {
    width: PICTURE_WIDTH,
    height: PICTURE_HEIGHT,
    fill: BACKGROUND_COLOR,
  });
  // resvg resolves <use> and styles and converts arcs to curves, which the phones' decoders need.
  return parseSvg(
    drawDocument(background + transformMarkup(content, ORIGIN, PICTURE_WIDTH / width)),
  )
    .toString()
    .replace(/ d="[^"]*"/g, (pathData) =>
      pathData
        .replace(/\d+\.\d+/g, (number) => String(roundNumber(Number(number))))
        .replace(/ ?([A-Z]) ?/g, '$1'),
    )
    .replace(/>\s+</g, '><');
}
