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
import { useRequestPasswordReset } from '../../hooks/auth';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vPasswordResetRequest } from '../../services/api/generated/valibot.gen';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const { control, submit, isSubmitting } = useApiForm({
    schema: vPasswordResetRequest,
    defaultValues: { email: route.params.email },
    onSubmit: async (body) => {
      await requestReset.mutateAsync({ body });
      navigation.navigate('ResetPassword', { email: body.email });
    },
  });

  return (
    <Screen header={<StackHeader title={t('auth.forgotPassword.title')} />}>
      <FormContent>
        <Heading
          title={t('auth.forgotPassword.heading')}
          subtitle={t('auth.forgotPassword.subtitle')}
        />
        <FormTextField
          control={control}
          name="email"
          kind="email"
          label={t('auth.fields.email')}
          onSubmitEditing={submit}
        />
      </FormContent>
      <Footer>
        <Button label={t('auth.forgotPassword.submit')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
