import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../hooks/auth';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { showErrorBanner } from '../../services/api/errors';
import { vPasswordResetConfirmation } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  const { control, setFocus, submit, isSubmitting } = useApiForm({
    schema: vPasswordResetConfirmation,
    defaultValues: { email, code: '', newPassword: '' },
    fieldByReason: { invalid_reset_code: 'code' },
    onSubmit: (body) => confirmReset.mutateAsync({ body }),
  });

  function resendCode(): void {
    requestReset.mutate(
      { body: { email } },
      {
        onSuccess: () => showBanner('success', t('auth.resetPassword.resent')),
        onError: showErrorBanner,
      },
    );
  }

  return (
    <Screen header={<StackHeader title={t('auth.resetPassword.title')} />}>
      <FormContent>
        <Heading
          title={t('auth.resetPassword.heading')}
          subtitle={t('auth.resetPassword.subtitle', { email })}
        />
        <FormTextField
          control={control}
          name="code"
          kind="code"
          inputMode="numeric"
          label={t('auth.resetPassword.code')}
          onNext={() => setFocus('newPassword')}
        />
        <FormTextField
          control={control}
          name="newPassword"
          kind="newPassword"
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.passwordHint')}
          onSubmitEditing={submit}
        />
        <Button
          variant="text"
          size="small"
          label={t('auth.resetPassword.resend')}
          isPending={requestReset.isPending}
          onPress={resendCode}
        />
      </FormContent>
      <Footer>
        <Button label={t('auth.resetPassword.submit')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
