import { useTranslation } from 'react-i18next';

import { useResendInvitation, useRevokeInvitation } from '../../hooks/membership';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { InvitationRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { Button, ConfirmationButtons, Sheet, Text } from '../ui';

export function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: InvitationRead;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const resendMutation = useResendInvitation();
  const revokeMutation = useRevokeInvitation();
  const { email } = invitation;
  const request = { path: { invitation_id: invitation.id } };

  function closeWithBanner(message: string): void {
    showBanner('success', message);
    onClose();
  }

  if (confirmation.isOpen) {
    return (
      <Sheet isOpen title={t('admin.invitations.revokeTitle')} onClose={onClose}>
        <Text color="secondary">{t('admin.invitations.revokeMessage', { email })}</Text>
        <ConfirmationButtons
          isDestructive
          confirmLabel={t('admin.revoke')}
          isPending={revokeMutation.isPending}
          onConfirm={() =>
            revokeMutation.mutate(request, {
              onSuccess: () => closeWithBanner(t('admin.invitations.revoked')),
            })
          }
          onClose={onClose}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      overline={t(`common.roles.${invitation.role}`)}
      title={t('invitation.title')}
      onClose={onClose}
    >
      <Text color="secondary">{t('admin.invitations.resendMessage', { email })}</Text>
      <Button
        icon="mail"
        label={t('admin.invitations.resend')}
        isPending={resendMutation.isPending}
        onPress={() =>
          resendMutation.mutate(request, {
            onSuccess: () => closeWithBanner(t('admin.invitations.sent', { email })),
          })
        }
      />
      <Button
        variant="dangerText"
        size="small"
        label={t('admin.invitations.revoke')}
        onPress={confirmation.open}
      />
    </Sheet>
  );
}
