import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Icon, Row, Text } from '../ui';

export function CancellationDeadline({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const hasPassed = useNow() > new Date(deadline);
  const color = hasPassed ? 'warning' : 'secondary';

  return (
    <Row align="flex-start">
      <Icon name={hasPassed ? 'warning-outline' : 'information-circle-outline'} color={color} />
      <Text color={color} fill>
        {hasPassed
          ? t('lessons.phoneOnly')
          : t('lessons.cancellableUntil', { deadline: formatDateTime(deadline) })}
      </Text>
    </Row>
  );
}
