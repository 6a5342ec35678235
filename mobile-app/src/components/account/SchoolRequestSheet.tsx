import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useRequestSchoolLink } from '../../hooks/schools';
import type { SchoolSummary } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { ConfirmationSheet, Notice } from '../ui';

interface SchoolRequestSheetProps {
  school: SchoolSummary;
  onClose: () => void;
  onRequested: () => void;
}

export function SchoolRequestSheet({ school, onClose, onRequested }: SchoolRequestSheetProps) {
  const { t } = useTranslation();
  const { schoolLink } = useAccount();
  const requestLink = useRequestSchoolLink();

  function sendRequest(): void {
    requestLink.mutate(
      { body: { schoolId: school.id } },
      {
        onSuccess: () => {
          showBanner('success', t('auth.schoolPick.requested', { school: school.name }));
          onClose();
          onRequested();
        },
      },
    );
  }

  return (
    <ConfirmationSheet
      isOpen
      overline={school.town}
      title={school.name}
      message={t('auth.schoolPick.explanation')}
      confirmLabel={t('auth.schoolPick.confirm')}
      isPending={requestLink.isPending}
      onConfirm={sendRequest}
      onClose={onClose}
    >
      {schoolLink?.status === 'active' && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('auth.schoolPick.leaveWarning', { school: schoolLink.schoolName })}
        />
      )}
    </ConfirmationSheet>
  );
}
