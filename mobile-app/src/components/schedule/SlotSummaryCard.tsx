import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SlotPhaseTag } from './SlotPhaseTag';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeRange } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { CategoryIcon } from '../brand/CategoryIcon';
import { StudentChatButton } from '../students/StudentChatButton';
import { Avatar, Card, Column, Divider, IconText, ListItem, Row, Text } from '../ui';

export function SlotSummaryCard({ slot, now }: { slot: SlotRead; now: Date }) {
  const { t } = useTranslation();
  const { formatDate, formatLicence } = useFormatters();

  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="label" color="accent">
            {formatDate(getStockholmDate(slot.start), 'long')}
          </Text>
          <SlotPhaseTag slot={slot} now={now} />
        </Row>
        <Text variant="number">{formatTimeRange(slot)}</Text>
      </Column>
      <Column gap="xs">
        <Row>
          <CategoryIcon category={slot.category} size={18} color="tertiary" />
          <Text color="secondary">{formatLicence(slot.category)}</Text>
        </Row>
        <IconText icon="location" text={slot.place} />
        <IconText icon="id-card" text={slot.instructorName ?? t('lessons.formerInstructor')} />
      </Column>
      {slot.studentId && slot.studentName && (
        <Column style={styles.student}>
          <Divider />
          <StudentRow studentId={slot.studentId} name={slot.studentName} />
        </Column>
      )}
    </Card>
  );
}

function StudentRow({ studentId, name }: { studentId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="md">
      <Column fill>
        <ListItem
          title={name}
          subtitle={t('common.roles.student')}
          leading={<Avatar name={name} tone="accent" />}
          onPress={() => navigation.navigate('StudentDetail', { studentId })}
        />
      </Column>
      <StudentChatButton studentId={studentId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The list item has its own vertical padding.
  student: { marginBottom: -spacing.md },
});
