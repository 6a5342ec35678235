import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  FormContent,
  FormTextField,
  Notice,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useChangePassword } from '../../hooks/auth';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vPasswordChange } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const { control, setFocus, submit, isSubmitting } = useApiForm({
    schema: vPasswordChange,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByReason: { wrong_password: 'currentPassword' },
    onSubmit: async (body) => {
      await changePassword.mutateAsync({ body });
      showBanner('success', t('profile.changePassword.done'));
      navigation.goBack();
    },
  });

  return (
    <Screen header={<StackHeader title={t('profile.changePassword.title')} />}>
      <FormContent>
        <FormTextField
          control={control}
          name="currentPassword"
          kind="password"
          label={t('auth.fields.currentPassword')}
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
        <Notice message={t('profile.changePassword.notice')} />
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
