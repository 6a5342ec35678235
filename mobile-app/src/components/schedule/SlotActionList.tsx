import { useTranslation } from 'react-i18next';

import type { SlotAction } from '../../models/schedule';
import type { Tone } from '../../theme';
import { type IconName, IconTile, ListCard, ListItem, Section } from '../ui';

export const ICON_BY_SLOT_ACTION: Record<SlotAction, IconName> = {
  assign: 'person-add',
  edit: 'create',
  delete: 'trash',
  move: 'swap-horizontal',
  release: 'call',
  cancel: 'close-circle',
  writeFeedback: 'chatbox-ellipses',
  editFeedback: 'create',
  markDone: 'checkmark-circle',
  markNoShow: 'person-remove',
};

const TONE_BY_ACTION: Partial<Record<SlotAction, Tone>> = {
  delete: 'danger',
  cancel: 'danger',
  release: 'info',
  markDone: 'success',
  markNoShow: 'warning',
};

interface SlotActionListProps {
  actions: SlotAction[];
  onPressAction: (action: SlotAction) => void;
}

export function SlotActionList({ actions, onPressAction }: SlotActionListProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('schedule.detail.actions')}>
      <ListCard>
        {actions.map((action) => (
          <ListItem
            key={action}
            title={t(`schedule.actions.${action}`)}
            subtitle={
              action === 'release' || action === 'cancel'
                ? t(`schedule.actionHints.${action}`)
                : undefined
            }
            leading={<IconTile icon={ICON_BY_SLOT_ACTION[action]} tone={TONE_BY_ACTION[action]} />}
            onPress={() => onPressAction(action)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
