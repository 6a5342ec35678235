import { useTranslation } from 'react-i18next';

import { parseSources } from '../../models/sources';
import { Text } from '../ui';

/** Statutes have Swedish titles only. Others appear by their number. */
const STATUTE_TITLES = {
  '1951:649': 'Trafikbrottslagen',
  '1975:1410': 'Trafikskadelagen',
  '1998:488': 'Körkortslagen',
  '1998:980': 'Körkortsförordningen',
  '1998:1276': 'Trafikförordningen',
  '2001:559': 'Lagen om vägtrafikdefinitioner',
  '2001:651': 'Förordningen om vägtrafikdefinitioner',
  '2007:90': 'Vägmärkesförordningen',
};

/** `source` lists statute references and English names of other bases, separated by semicolons. */
export function SourceNote({ source }: { source: string }) {
  const { t } = useTranslation();
  const titles = new Map(
    Object.entries({ ...STATUTE_TITLES, ...t('theory.sourceBases', { returnObjects: true }) }),
  );
  const texts = parseSources(source).map(({ name, provisions }) =>
    `${titles.get(name) ?? name} ${provisions.join(', ')}`.trim(),
  );

  if (texts.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="tertiary">
      {t('theory.source', { count: texts.length, sources: texts.join(' · ') })}
    </Text>
  );
}
