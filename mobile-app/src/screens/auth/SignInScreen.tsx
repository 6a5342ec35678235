import { useTranslation } from 'react-i18next';

import { Logo } from '../../components/brand/Logo';
import {
  Button,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  Notice,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSignIn } from '../../hooks/auth';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vSignInRequest } from '../../services/api/generated/valibot.gen';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { endReason } = useAuth();
  const signIn = useSignIn();
  const { control, getValues, setFocus, submit, isSubmitting } = useApiForm({
    schema: vSignInRequest,
    defaultValues: { email: '', password: '' },
    fieldByReason: { invalid_credentials: 'password' },
    onSubmit: (body) => signIn.mutateAsync({ body }),
  });

  return (
    <Screen header={<StackHeader title={t('auth.signIn.title')} />}>
      <FormContent>
        <Logo size={56} />
        <Heading
          variant="display"
          title={t('auth.signIn.heading')}
          subtitle={t('auth.signIn.subtitle')}
        />
        {endReason === 'tokenRejected' && <Notice message={t('errors.reasons.unauthenticated')} />}
        <FormTextField
          control={control}
          name="email"
          kind="email"
          label={t('auth.fields.email')}
          onNext={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          kind="password"
          label={t('auth.fields.password')}
          onSubmitEditing={submit}
        />
        <Button
          variant="text"
          size="small"
          label={t('auth.forgotPassword.title')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </FormContent>
      <Footer>
        <Button label={t('auth.signIn.title')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
