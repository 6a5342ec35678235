import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { roundNumber } from './drawing';
import { FIGURE_COLOR, parseSvg, renderFigure, type FigureOptions } from './figure';

const require = createRequire(import.meta.url);

const ICON_DIRECTORIES = new Map([
  ['mdi', '@mdi/svg/svg'],
  ['temaki', '@rapideditor/temaki/icons'],
  ['mapillary', '@rapideditor/mapillary_sprite_source/package_signs'],
]);

function resolveIconFile(name: string): string {
  const [, prefix = '', fileName] = /^(\w+):([\w-]+)$/.exec(name) ?? [];
  const directory = ICON_DIRECTORIES.get(prefix);
  if (!directory) {
    const prefixes = [...ICON_DIRECTORIES.keys()].join(', ');
    throw new Error(
      `Icon "${name}" must be "<prefix>:<name>" with one of the prefixes ${prefixes}.`,
    );
  }
  try {
    return require.resolve(`${directory}/${fileName}.svg`);
  } catch (cause) {
    throw new Error(`Unknown icon "${name}": ${directory} has no ${fileName}.svg.`, { cause });
  }
}

/**
 * Returns an icon such as `mdi:car` as a figure. `sourceFill` (`#rrggbb`) selects the paths of one
 * colour. resvg converts arcs to curves, because the phones' decoders misread compacted arc flags.
 */
export function loadIcon(name: string, sourceFill?: string): string {
  const document = parseSvg(readFileSync(resolveIconFile(name), 'utf8')).toString();
  return [...document.matchAll(/<path [^>]*\/>/g)]
    .map(([element]) => element)
    .filter((element) => !sourceFill || element.includes(`fill="${sourceFill}"`))
    .join('')
    .replace(/fill="#\w+"/g, `fill="${FIGURE_COLOR}"`)
    .replace(/\d+\.\d+/g, (number) => String(roundNumber(Number(number))));
}

export function renderIcon(name: string, options: FigureOptions): string {
  return renderFigure(loadIcon(name), options);
}
