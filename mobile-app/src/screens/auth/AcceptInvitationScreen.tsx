import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useSettings } from '../../context/SettingsContext';
import { useAcceptInvitation } from '../../hooks/membership';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vInvitationAcceptance } from '../../services/api/generated/valibot.gen';

export function AcceptInvitationScreen({ navigation, route }: ScreenProps<'AcceptInvitation'>) {
  const { t } = useTranslation();
  const { locale } = useSettings().settings;
  const { code, invitation } = route.params;
  const { email, hasAccount } = invitation;
  const acceptance = useAcceptInvitation(email);
  const newAccountValues = hasAccount ? {} : { displayName: '', username: '' };
  const { control, setFocus, submit, isSubmitting } = useApiForm({
    schema: vInvitationAcceptance,
    defaultValues: { code, locale, password: '', ...newAccountValues },
    fieldByReason: { username_taken: 'username', wrong_password: 'password' },
    onSubmit: (body) => acceptance.mutateAsync({ body }),
  });

  return (
    <Screen header={<StackHeader title={t('invitation.title')} />}>
      <FormContent>
        <Card tone="accent">
          <Heading
            overline={t(`common.roles.${invitation.role}`)}
            title={invitation.schoolName}
            subtitle={t(hasAccount ? 'invitation.existingAccount' : 'invitation.newAccount', {
              email,
            })}
          />
        </Card>
        {!hasAccount && (
          <>
            <FormTextField
              control={control}
              name="displayName"
              kind="name"
              label={t('auth.fields.name')}
              hint={t('invitation.nameHint')}
              onNext={() => setFocus('username')}
            />
            <FormTextField
              control={control}
              name="username"
              kind="username"
              label={t('auth.fields.username')}
              hint={t('invitation.usernameHint')}
              onNext={() => setFocus('password')}
            />
          </>
        )}
        <FormTextField
          control={control}
          name="password"
          kind={hasAccount ? 'password' : 'newPassword'}
          label={t(hasAccount ? 'auth.fields.currentPassword' : 'auth.fields.password')}
          hint={hasAccount ? undefined : t('auth.fields.passwordHint')}
          onSubmitEditing={submit}
        />
        {hasAccount && (
          <Button
            variant="text"
            size="small"
            label={t('auth.forgotPassword.title')}
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        )}
      </FormContent>
      <Footer>
        <Button label={t('invitation.accept')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
