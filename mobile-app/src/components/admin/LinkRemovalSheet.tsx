import { useTranslation } from 'react-i18next';

import { useEndSchoolLink, useRejectSchoolLink } from '../../hooks/membership';
import { showBanner } from '../../services/banners';
import { ConfirmationSheet } from '../ui';

interface LinkRemovalSheetProps {
  /** `reject` for a pending link and `end` for an active one. */
  action: 'reject' | 'end';
  linkId: string;
  studentName: string;
  onClose: () => void;
  onRemoved?: () => void;
}

export function LinkRemovalSheet({
  action,
  linkId,
  studentName,
  onClose,
  onRemoved,
}: LinkRemovalSheetProps) {
  const { t } = useTranslation();
  const mutationByAction = { reject: useRejectSchoolLink(), end: useEndSchoolLink() };
  const mutation = mutationByAction[action];

  function onSuccess(): void {
    showBanner('success', t(`admin.links.${action}.done`, { name: studentName }));
    onClose();
    onRemoved?.();
  }

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      overline={studentName}
      title={t(`admin.links.${action}.title`)}
      message={t(`admin.links.${action}.message`)}
      confirmLabel={t(`admin.links.${action}.action`)}
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate({ path: { link_id: linkId } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
