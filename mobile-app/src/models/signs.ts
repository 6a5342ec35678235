import { groupBy } from './groupBy';
import { foldText, matchesTerms, splitSearchTerms } from './search';
import type { SignGroup, SignRead } from '../services/api/generated';

export interface SignFilter {
  /** A search covers every group. */
  searchText: string;
  group: SignGroup | null;
}

/** An open sign, and the filter for the signs that swiping reaches from it. */
export interface SignSelection {
  signId: string;
  filter: SignFilter;
}

export function createSignSelection({ id, group }: SignRead, searchText = ''): SignSelection {
  return { signId: id, filter: { group, searchText } };
}

/** An exact code first, then matches in the code or name, then matches in the meaning. */
function searchSigns(signs: readonly SignRead[], searchText: string): SignRead[] {
  const terms = splitSearchTerms(searchText);
  const filterByText = (getText: (sign: SignRead) => string) =>
    signs.filter((sign) => matchesTerms(foldText(getText(sign)), terms));

  return [
    ...new Set([
      ...signs.filter(({ code }) => foldText(code) === terms.join('')),
      ...filterByText(({ code, name }) => `${code} ${name}`),
      ...filterByText(({ code, name, meaning }) => `${code} ${name} ${meaning}`),
    ]),
  ];
}

export function filterSigns(
  signs: readonly SignRead[],
  { searchText, group }: SignFilter,
): SignRead[] {
  if (searchText !== '') {
    return searchSigns(signs, searchText);
  }
  return signs.filter((sign) => group === null || sign.group === group);
}

export type SignGridRow =
  /** `group` is null above search results. */
  | { type: 'heading'; key: string; group: SignGroup | null; signCount: number }
  | { type: 'signs'; key: string; signs: SignRead[] };

function buildRows(group: SignGroup | null, signs: SignRead[], columnCount: number): SignGridRow[] {
  const rows: SignGridRow[] = [
    { type: 'heading', key: `${group}`, group, signCount: signs.length },
  ];
  for (let index = 0; index < signs.length; index += columnCount) {
    rows.push({
      type: 'signs',
      key: `${group}-${index}`,
      signs: signs.slice(index, index + columnCount),
    });
  }
  return rows;
}

/** Without a filter, each group has its heading and its first row of signs. */
export function buildSignGrid(
  signs: readonly SignRead[],
  filter: SignFilter,
  columnCount: number,
): SignGridRow[] {
  const filteredSigns = filterSigns(signs, filter);
  if (filter.searchText !== '') {
    return filteredSigns.length > 0 ? buildRows(null, filteredSigns, columnCount) : [];
  }
  return [...groupBy(filteredSigns, (sign) => sign.group)].flatMap(([group, groupSigns]) => {
    const rows = buildRows(group, groupSigns, columnCount);
    return filter.group === null ? rows.slice(0, 2) : rows;
  });
}

const SOFT_HYPHEN = '\u00ad';
// prettier-ignore
const COMPOUND_PARTS = [
  'anordning', 'axeltryck', 'begränsning', 'biljett', 'fordon', 'fält', 'hindrade', 'håller',
  'indelning', 'information', 'korsning', 'linje', 'markering', 'märke', 'område', 'orientering',
  'parkering', 'plats', 'signal', 'skiva', 'skoter', 'skärm', 'station', 'ställ', 'tavla',
  'trafik', 'verkstad', 'vägvisare', 'väjning', 'övervakning',
];
const COMPOUND_BOUNDARY = new RegExp(`([a-zåäö]{5,}?)(?=${COMPOUND_PARTS.join('|')})`, 'gi');

/** Lets a long Swedish compound break between its parts in a narrow tile. */
export function hyphenateSignName(name: string): string {
  return name.replace(COMPOUND_BOUNDARY, `$1${SOFT_HYPHEN}`);
}
