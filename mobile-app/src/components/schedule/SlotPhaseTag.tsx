import { useTranslation } from 'react-i18next';

import { getSlotPhase, type SlotPhase } from '../../models/schedule';
import type { SlotRead } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { Tag } from '../ui';

const TONE_BY_SLOT_PHASE: Record<SlotPhase, Tone> = {
  open: 'accent',
  unbooked: 'neutral',
  booked: 'info',
  inProgress: 'info',
  needsFeedback: 'warning',
  completed: 'success',
  noShow: 'danger',
  cancelled: 'danger',
};

export function SlotPhaseTag({ slot, now }: { slot: SlotRead; now: Date }) {
  const { t } = useTranslation();
  const phase = getSlotPhase(slot, now);

  return <Tag tone={TONE_BY_SLOT_PHASE[phase]} label={t(`schedule.phases.${phase}`)} />;
}
