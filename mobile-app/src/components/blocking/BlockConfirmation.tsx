import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../hooks/blocking';
import { showBanner } from '../../services/banners';
import { ConfirmationButtons, Text } from '../ui';

interface BlockConfirmationProps {
  user: { id: string; username: string };
  onBlocked: () => void;
  onCancel: () => void;
}

/** The content of a sheet that asks whether to block `user`. */
export function BlockConfirmation({ user, onBlocked, onCancel }: BlockConfirmationProps) {
  const { t } = useTranslation();
  const blockUser = useBlockUser();

  function handleSuccess(): void {
    onBlocked();
    showBanner('success', t('blocking.blocked', { name: user.username }));
  }

  return (
    <>
      <Text color="secondary">{t('blocking.confirmMessage', { name: user.username })}</Text>
      <ConfirmationButtons
        isDestructive
        confirmLabel={t('blocking.confirm')}
        isPending={blockUser.isPending}
        onConfirm={() =>
          blockUser.mutate({ path: { user_id: user.id } }, { onSuccess: handleSuccess })
        }
        onClose={onCancel}
      />
    </>
  );
}
