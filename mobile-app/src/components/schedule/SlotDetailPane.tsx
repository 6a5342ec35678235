import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationHistory } from './CancellationHistory';
import { FollowingLesson } from './FollowingLesson';
import { ICON_BY_SLOT_ACTION, SlotActionList } from './SlotActionList';
import { type ConfirmedSlotAction, SlotActionSheet } from './SlotActionSheet';
import { SlotSummaryCard } from './SlotSummaryCard';
import { useAccount } from '../../context/AccountContext';
import { useSlot } from '../../hooks/lessons';
import { useNow } from '../../hooks/useNow';
import { isPlanEmpty } from '../../models/lessons';
import { canManageSlot, listSlotActions, type SlotAction } from '../../models/schedule';
import { getErrorReason } from '../../services/api/errors';
import type { SlotDetail } from '../../services/api/generated';
import { LessonFeedback } from '../lessons/LessonFeedback';
import { LessonPlanCard } from '../lessons/LessonPlanCard';
import {
  Button,
  EmptyState,
  Footer,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  StackHeader,
} from '../ui';

/** Slot detail, as a pushed screen or beside a tablet's schedule. */
export function SlotDetailPane({ slotId, onDeleted }: { slotId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const slotQuery = useSlot(slotId);

  function getTitle(): string {
    const slot = slotQuery.data;
    if (slot?.lessonNumber) {
      return t('lessons.detail.numberedTitle', { number: slot.lessonNumber });
    }
    return t(slot?.status === 'open' ? 'schedule.openSlot' : 'lessons.detail.title');
  }

  return (
    <Screen header={<StackHeader title={getTitle()} />}>
      {getErrorReason(slotQuery.error) === 'not_found' ? (
        <ScrollContent>
          <EmptyState
            icon="trash"
            tone="neutral"
            title={t('schedule.detail.deletedTitle')}
            message={t('schedule.detail.deletedMessage')}
          />
        </ScrollContent>
      ) : (
        <QueryBoundary
          query={slotQuery}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={210} />
              <SkeletonList rowCount={3} />
            </Skeleton>
          }
        >
          {(slot) => (
            <SlotDetailBody slot={slot} onRefresh={slotQuery.refetch} onDeleted={onDeleted} />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

interface SlotDetailBodyProps {
  slot: SlotDetail;
  onRefresh: () => Promise<unknown>;
  onDeleted: () => void;
}

function SlotDetailBody({ slot, onRefresh, onDeleted }: SlotDetailBodyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isManaged = canManageSlot(slot, useAccount());
  const [primaryAction, ...otherActions] = isManaged ? listSlotActions(slot, now) : [];
  const [actionToConfirm, setActionToConfirm] = useState<ConfirmedSlotAction | null>(null);

  function startAction(action: SlotAction): void {
    switch (action) {
      case 'assign':
        return navigation.navigate('SlotAssignment', { slotId: slot.id });
      case 'edit':
      case 'move':
        return navigation.navigate('EditSlot', { slotId: slot.id });
      case 'writeFeedback':
      case 'editFeedback':
        return navigation.navigate('Feedback', { slotId: slot.id });
      default:
        return setActionToConfirm(action);
    }
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <SlotSummaryCard slot={slot} now={now} />
        {slot.studentRequest ? (
          <Notice
            icon="bulb"
            title={t('schedule.detail.studentRequest')}
            message={slot.studentRequest}
          />
        ) : null}
        {slot.status === 'booked' && !isPlanEmpty(slot.plan) && (
          <Section title={t('lessons.detail.plan')}>
            <LessonPlanCard plan={slot.plan} />
          </Section>
        )}
        {slot.feedback && <LessonFeedback feedback={slot.feedback} />}
        {slot.status === 'completed' && <FollowingLesson lesson={slot} now={now} />}
        {!isManaged && (
          <Notice tone="neutral" icon="lock-closed" message={t('schedule.detail.readOnly')} />
        )}
        {otherActions.length > 0 && (
          <SlotActionList actions={otherActions} onPressAction={startAction} />
        )}
        {slot.cancellations.length > 0 && <CancellationHistory slot={slot} />}
      </ScrollContent>
      {primaryAction && (
        <Footer>
          <Button
            icon={ICON_BY_SLOT_ACTION[primaryAction]}
            label={t(`schedule.actions.${primaryAction}`)}
            onPress={() => startAction(primaryAction)}
          />
        </Footer>
      )}
      {actionToConfirm && (
        <SlotActionSheet
          slot={slot}
          action={actionToConfirm}
          onClose={() => setActionToConfirm(null)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
