import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAuthSession } from '../../context/AuthContext';
import { useUpdateChecklistProgress } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { canChangeStep } from '../../models/checklist';
import { getStockholmDate } from '../../models/time';
import type { ChecklistStepRead } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { spacing } from '../../theme';
import { CheckMark, Icon, ListItem, Row, Tag, Text } from '../ui';

interface ChecklistItemProps {
  step: ChecklistStepRead;
  isNext?: boolean;
  /** For staff: the student whose checklist this is. */
  studentId?: string;
}

/** A checkbox, or a read-only row for a user who may not change `step`. */
export function ChecklistItem({ step, isNext = false, studentId }: ChecklistItemProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { role } = useAuthSession();
  const { mutate, isPending, variables } = useUpdateChecklistProgress();
  const isEditable = canChangeStep(step, role);
  const isDone = isPending ? variables.body.done : step.done;
  const isLocked = !isEditable && !isDone;

  function toggleStep(): void {
    playSelectionHaptic();
    mutate({ path: { step_id: step.id }, query: { studentId }, body: { done: !step.done } });
  }

  return (
    <ListItem
      role="checkbox"
      aria-checked={isDone}
      disabled={isPending}
      title={step.title}
      subtitle={step.help}
      leading={
        isLocked ? (
          <Icon name="lock-closed-outline" color="tertiary" />
        ) : (
          <CheckMark isChecked={isDone} />
        )
      }
      trailing={false}
      onPress={isEditable ? toggleStep : undefined}
    >
      {(isNext || isLocked) && (
        <Row wrap style={styles.tags}>
          {isNext && <Tag tone="info" label={t('training.checklist.next')} />}
          {isLocked && <Tag label={t('training.checklist.instructorStep')} />}
        </Row>
      )}
      {step.done && step.doneAt ? (
        <Text variant="caption" color="success" style={styles.completion}>
          {t(
            step.ownerRole === 'instructor' && step.doneByName
              ? 'training.checklist.signedOff'
              : 'training.checklist.doneOn',
            { name: step.doneByName, date: formatDate(getStockholmDate(step.doneAt), 'withYear') },
          )}
        </Text>
      ) : null}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.sm },
  completion: { marginTop: spacing.xs },
});
