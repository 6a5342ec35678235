import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import { groupBy } from '../../models/groupBy';
import { formatConflictTime } from '../../models/slotForm';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { OccurrenceRead } from '../../services/api/generated';
import { Icon, ListCard, ListItem, Section, Text } from '../ui';

/** The dates and start times of a series, with the slots that they overlap. */
export function SeriesPreview({ occurrences }: { occurrences: OccurrenceRead[] }) {
  const { t } = useTranslation();
  const occurrencesByDate = groupBy(occurrences, ({ start }) => getStockholmDate(start));

  return (
    <Section
      title={t('schedule.editor.preview')}
      detail={t('schedule.slotCount', { count: occurrences.length })}
    >
      <ListCard>
        {[...occurrencesByDate].map(([date, dateOccurrences]) => (
          <DatePreview key={date} date={date} occurrences={dateOccurrences} />
        ))}
      </ListCard>
    </Section>
  );
}

function DatePreview({ date, occurrences }: { date: string; occurrences: OccurrenceRead[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const freeTimes = occurrences
    .filter(({ conflict }) => !conflict)
    .map(({ start }) => getStockholmTime(start));

  return (
    <ListItem
      title={capitalize(formatDate(date, 'long'))}
      subtitle={freeTimes.join(' · ')}
      leading={
        freeTimes.length === occurrences.length ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          <Icon name="warning" color="warning" />
        )
      }
    >
      {occurrences.map(
        ({ start, conflict }) =>
          conflict && (
            <Text key={start} variant="caption" color="warning">
              {t('schedule.editor.conflict', {
                time: getStockholmTime(start),
                conflictTime: formatConflictTime(conflict),
              })}
            </Text>
          ),
      )}
    </ListItem>
  );
}
