import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormTextField,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useUpdateAccount } from '../../hooks/account';
import { useWatch } from '../../hooks/reactHookForm';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vAccountUpdate } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

export function EditAccountScreen({ navigation }: ScreenProps<'EditAccount'>) {
  const { t } = useTranslation();
  const { displayName, username, email } = useAccount();
  const updateAccount = useUpdateAccount({ isErrorHandled: true });
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vAccountUpdate,
    defaultValues: { displayName, username, email },
    fieldByReason: { email_taken: 'email', username_taken: 'username', wrong_password: 'password' },
    onSubmit: async (body) => {
      await updateAccount.mutateAsync({ body });
      showBanner('success', t('common.saved'));
      navigation.goBack();
    },
  });
  const isEmailChanged = useWatch({ control, name: 'email' })?.trim().toLowerCase() !== email;

  return (
    <Screen header={<StackHeader title={t('profile.edit.title')} />}>
      <FormContent>
        <FormTextField
          control={control}
          name="displayName"
          kind="name"
          label={t('auth.fields.name')}
        />
        <FormTextField
          control={control}
          name="username"
          kind="username"
          label={t('auth.fields.username')}
          hint={t('auth.fields.usernameHint')}
        />
        <FormTextField control={control} name="email" kind="email" label={t('auth.fields.email')} />
        {isEmailChanged && (
          <FormTextField
            control={control}
            name="password"
            kind="password"
            shouldUnregister
            label={t('auth.fields.currentPassword')}
            hint={t('profile.edit.passwordHint')}
            onSubmitEditing={submit}
          />
        )}
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
