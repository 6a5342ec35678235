import { useTranslation } from 'react-i18next';

import { OnboardingHeading } from '../../components/account/OnboardingHeading';
import {
  Button,
  Footer,
  FormContent,
  FormTextField,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useSettings } from '../../context/SettingsContext';
import { useSignUp } from '../../hooks/auth';
import { useApiForm } from '../../hooks/useApiForm';
import { vSignUpRequest } from '../../services/api/generated/valibot.gen';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { locale } = useSettings().settings;
  const signUp = useSignUp();
  const { control, setFocus, submit, isSubmitting } = useApiForm({
    schema: vSignUpRequest,
    defaultValues: { displayName: '', username: '', email: '', password: '', locale },
    fieldByReason: { email_taken: 'email', username_taken: 'username' },
    onSubmit: (body) => signUp.mutateAsync({ body }),
  });

  return (
    <Screen header={<StackHeader title={t('auth.signUp.header')} />}>
      <FormContent>
        <OnboardingHeading
          stepNumber={1}
          title={t('auth.signUp.title')}
          subtitle={t('auth.signUp.subtitle')}
        />
        <FormTextField
          control={control}
          name="displayName"
          kind="name"
          label={t('auth.fields.name')}
          onNext={() => setFocus('username')}
        />
        <FormTextField
          control={control}
          name="username"
          kind="username"
          label={t('auth.fields.username')}
          hint={t('auth.fields.usernameHint')}
          onNext={() => setFocus('email')}
        />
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
          kind="newPassword"
          label={t('auth.fields.password')}
          hint={t('auth.fields.passwordHint')}
          onSubmitEditing={submit}
        />
      </FormContent>
      <Footer>
        <Button label={t('auth.signUp.submit')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
