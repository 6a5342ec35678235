import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveSchool } from '../../hooks/schools';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getErrorReason, showErrorBanner } from '../../services/api/errors';
import type { SchoolLinkRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { openPhoneCall } from '../../services/contactLinks';
import { ConfirmationSheet, IconTile, ListCard, ListItem, Section } from '../ui';

/** Changes school, and leaves the current one or withdraws the request to it. */
export function SchoolLinkActions({ link }: { link: SchoolLinkRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveSheet = useDisclosure();

  return (
    <Section title={t('driving.school.enrolment')}>
      <ListCard>
        <ListItem
          title={t('driving.school.change')}
          leading={<IconTile icon="swap-horizontal" />}
          onPress={() => navigation.navigate('SchoolPick')}
        />
        <ListItem
          title={t(`${getTextPrefix(link)}.action`)}
          titleColor="danger"
          leading={<IconTile icon="exit" tone="danger" />}
          onPress={leaveSheet.open}
        />
      </ListCard>
      {leaveSheet.isOpen && <LeaveSchoolSheet link={link} onClose={leaveSheet.close} />}
    </Section>
  );
}

function getTextPrefix(link: SchoolLinkRead) {
  return link.status === 'pending' ? 'driving.school.withdraw' : 'driving.school.leave';
}

function LeaveSchoolSheet({ link, onClose }: { link: SchoolLinkRead; onClose: () => void }) {
  const { t } = useTranslation();
  const leaveSchool = useLeaveSchool();
  const textPrefix = getTextPrefix(link);
  const values = { school: link.schoolName, phone: link.schoolPhone };

  async function endLink(): Promise<void> {
    try {
      await leaveSchool.mutateAsync({ path: { link_id: link.id } });
      showBanner('success', t(`${textPrefix}.done`, values));
      onClose();
    } catch (error) {
      if (getErrorReason(error) !== 'late_cancellation') {
        showErrorBanner(error);
      }
    }
  }

  if (getErrorReason(leaveSchool.error) === 'late_cancellation') {
    return (
      <ConfirmationSheet
        isOpen
        title={t('driving.school.leave.refusedTitle')}
        message={t('driving.school.leave.refusedMessage', values)}
        confirmLabel={t('driving.school.call', values)}
        onConfirm={() => openPhoneCall(link.schoolPhone)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      overline={link.schoolName}
      title={t(`${textPrefix}.title`)}
      message={t(`${textPrefix}.message`)}
      confirmLabel={t(`${textPrefix}.action`)}
      isPending={leaveSchool.isPending}
      onConfirm={endLink}
      onClose={onClose}
    />
  );
}
