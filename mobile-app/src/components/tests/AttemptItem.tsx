import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TestTypeIcon } from './TestTypeIcon';
import { useFormatters } from '../../hooks/useFormatters';
import { hasExtraTime, type StoredAttempt } from '../../models/attempts';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { ContentBundle } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Column, ListItem, Row, Tag, Text } from '../ui';

interface AttemptItemProps {
  attempt: StoredAttempt;
  course: ContentBundle;
  today: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AttemptItem({ attempt, course, today, isSelected, onPress }: AttemptItemProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { type, category, finishedAt, passed, syncStatus } = attempt;
  const time = `${formatRelativeDate(getStockholmDate(finishedAt), today)} ${getStockholmTime(finishedAt)}`;
  const isExtended = hasExtraTime(attempt, course.testLimits);

  return (
    <ListItem
      leading={<TestTypeIcon type={type} />}
      title={t(`tests.types.${type}`)}
      isSelected={isSelected}
      subtitle={
        category === course.category ? time : `${time} · ${t(`common.categories.${category}`)}`
      }
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          <Text variant="smallNumber">{`${attempt.score}/${attempt.questionIds.length}`}</Text>
          {passed !== null && (
            <Text variant="tag" color={passed ? 'success' : 'danger'}>
              {t(passed ? 'tests.result.passed' : 'tests.result.failed')}
            </Text>
          )}
        </Column>
      }
    >
      {(isExtended || syncStatus !== 'synchronized') && (
        <Row wrap gap="xs" style={styles.tags}>
          {isExtended && <Tag tone="info" label={t('tests.final.extraTime')} />}
          {syncStatus !== 'synchronized' && (
            <Tag tone="warning" label={t(`tests.history.${syncStatus}`)} />
          )}
        </Row>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xs },
});
