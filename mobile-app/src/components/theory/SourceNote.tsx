import { useTranslation } from 'react-i18next';

import { Text } from '../ui';

/** `source` lists statute references and English names of other bases, separated by semicolons. */
export function SourceNote({ source }: { source: string }) {
  const { t } = useTranslation();
  const basisNames = new Map(Object.entries(t('theory.sourceBases', { returnObjects: true })));
  const parts = [...new Set(source.split(';').map((part) => part.trim()))]
    .filter((part) => part !== '')
    .map((part) => basisNames.get(part) ?? part);

  if (parts.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="tertiary">
      {t('theory.source', { count: parts.length, sources: parts.join(' · ') })}
    </Text>
  );
}
