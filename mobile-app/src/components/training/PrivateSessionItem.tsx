import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FocusStepTags } from './FocusStepTags';
import { useFormatters } from '../../hooks/useFormatters';
import type { PrivateSessionRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { DateTile } from '../lessons/DateTile';
import { Column, Row, Tag, Text, Touchable } from '../ui';

interface PrivateSessionItemProps {
  privateSession: PrivateSessionRead;
  onPress?: () => void;
}

/** One row of a `ListCard` or a `VirtualList`. */
export function PrivateSessionItem({ privateSession, onPress }: PrivateSessionItemProps) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { date, done, durationMin, focusStepIds, routeNote, supervisorName } = privateSession;

  const content = (
    <>
      <Row gap="md">
        <DateTile date={date} tone={done ? 'neutral' : 'accent'} />
        <Column fill gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">{formatMinutes(durationMin)}</Text>
            <Tag
              tone={done ? 'success' : 'accent'}
              label={t(done ? 'training.private.done' : 'training.private.planned')}
            />
          </Row>
          <Text variant="caption" color="tertiary">
            {t('training.private.withSupervisor', { name: supervisorName })}
          </Text>
        </Column>
      </Row>
      {routeNote ? <Text color="secondary">{routeNote}</Text> : null}
      <FocusStepTags stepIds={focusStepIds} />
    </>
  );

  if (!onPress) {
    return <View style={styles.item}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.item}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.lg },
});
