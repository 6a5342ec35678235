import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getStockholmDate } from '../../models/time';
import type { AccessCodeRead } from '../../services/api/generated';
import { Column, IconText } from '../ui';

/** What all codes of a batch have in common. */
export function BatchAttributes({ accessCode }: { accessCode: AccessCodeRead }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const creationDate = getStockholmDate(accessCode.createdAt);

  return (
    <Column gap="xs">
      {accessCode.buyerNote ? <IconText icon="receipt" text={accessCode.buyerNote} /> : null}
      <IconText
        icon="calendar"
        text={t('admin.codes.createdOn', { date: formatDate(creationDate, 'withYear') })}
      />
      <IconText
        icon="hourglass"
        text={t('admin.validUntil', { date: formatDate(accessCode.validUntil, 'withYear') })}
      />
    </Column>
  );
}
