import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../i18n/formatters';

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
