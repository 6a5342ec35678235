import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useDeleteAccount } from '../../hooks/accountData';
import { useApiForm } from '../../hooks/useApiForm';
import { vAccountDeletion } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';
import { ConfirmationSheet, FormTextField } from '../ui';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const deleteAccount = useDeleteAccount();
  const { control, submit, isSubmitting } = useApiForm({
    schema: vAccountDeletion,
    defaultValues: { password: '' },
    fieldByReason: { wrong_password: 'password' },
    onSubmit: async (body) => {
      await deleteAccount.mutateAsync({ body });
      showBanner('success', t('accountData.deletion.done'));
    },
  });

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('accountData.deletion.confirmTitle')}
      message={t('accountData.deletion.confirmMessage', { email })}
      confirmLabel={t('accountData.deletion.confirm')}
      dismissLabel={t('accountData.deletion.dismiss')}
      isPending={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="password"
        kind="password"
        label={t('auth.fields.password')}
      />
    </ConfirmationSheet>
  );
}
