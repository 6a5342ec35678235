import { groupBy } from './groupBy';

const STATUTE_REFERENCE = /^(\d{4}:\d+) (.+)$/;

interface SourceGroup {
  /** A statute number such as `1998:1276`, or any other source as written. */
  name: string;
  provisions: string[];
}

/** `source` is a list separated by semicolons. Each statute is returned once, with its provisions. */
export function parseSources(source: string): SourceGroup[] {
  const references = [...new Set(source.split(';').map((part) => part.trim()))]
    .filter((part) => part !== '')
    .map((part) => {
      const [, name = part, provision] = STATUTE_REFERENCE.exec(part) ?? [];
      return { name, provision };
    });

  return [...groupBy(references, ({ name }) => name)].map(([name, group]) => ({
    name,
    provisions: group.flatMap(({ provision }) => provision ?? []),
  }));
}
