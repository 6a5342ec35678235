import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useRemoveStaffMember } from '../../hooks/membership';
import { useSchedule } from '../../hooks/schedule';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { listSlotsInPhase } from '../../models/schedule';
import { getStockholmDate } from '../../models/time';
import type { StaffMemberRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { openEmail } from '../../services/contactLinks';
import {
  Button,
  ConfirmationButtons,
  IconTile,
  ListCard,
  ListItem,
  Notice,
  Sheet,
  Text,
} from '../ui';

interface StaffMemberSheetProps {
  member: StaffMemberRead;
  onClose: () => void;
}

export function StaffMemberSheet({ member, onClose }: StaffMemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelf = useAccount().id === member.id;
  const confirmation = useDisclosure();

  function openSchedule(): void {
    onClose();
    navigation.navigate(
      'StaffTabs',
      { screen: 'Schedule', params: { instructorId: member.id } },
      { pop: true },
    );
  }

  if (confirmation.isOpen) {
    return (
      <Sheet
        isOpen
        overline={member.displayName}
        title={t('admin.staff.removal.title')}
        onClose={onClose}
      >
        <RemovalConfirmation member={member} onClose={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      overline={t(`common.roles.${member.role}`)}
      title={member.displayName}
      onClose={onClose}
    >
      <ListCard>
        <ListItem
          title={t('schedule.today.openSchedule')}
          leading={<IconTile icon="calendar" tone="accent" />}
          onPress={openSchedule}
        />
        <ListItem
          title={t('auth.fields.email')}
          subtitle={member.email}
          leading={<IconTile icon="mail" tone="info" />}
          onPress={() => openEmail(member.email)}
        />
      </ListCard>
      {!isSelf && (
        <Button
          variant="dangerText"
          label={t('admin.staff.removal.action')}
          onPress={confirmation.open}
        />
      )}
    </Sheet>
  );
}

function RemovalConfirmation({ member, onClose }: StaffMemberSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const removal = useRemoveStaffMember();
  const slotsQuery = useSchedule({
    instructorId: member.id,
    status: 'booked',
    fromDate: getStockholmDate(now),
  });
  const lessonCount = listSlotsInPhase(slotsQuery.data ?? [], 'booked', now).length;

  function onSuccess(): void {
    showBanner('success', t('admin.staff.removal.done', { name: member.displayName }));
    onClose();
  }

  return (
    <>
      <Text color="secondary">{t('admin.staff.removal.message')}</Text>
      {lessonCount > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('admin.staff.removal.lessonCount', { count: lessonCount })}
        />
      )}
      <ConfirmationButtons
        isDestructive
        confirmLabel={t('admin.staff.removal.confirm')}
        isPending={removal.isPending}
        onConfirm={() => removal.mutate({ path: { user_id: member.id } }, { onSuccess })}
        onClose={onClose}
      />
    </>
  );
}
