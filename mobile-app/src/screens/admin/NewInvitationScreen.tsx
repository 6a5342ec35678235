import { useTranslation } from 'react-i18next';
import { unwrap } from 'valibot';

import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormChipGroup,
  FormContent,
  FormTextField,
  Heading,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useCreateInvitation } from '../../hooks/membership';
import { useWatch } from '../../hooks/reactHookForm';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vInvitationCreate } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

const STAFF_ROLES = unwrap(vInvitationCreate.entries.role).options;

export function NewInvitationScreen({ navigation }: ScreenProps<'NewInvitation'>) {
  const { t } = useTranslation();
  const creation = useCreateInvitation();
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vInvitationCreate,
    defaultValues: { email: '', role: 'instructor' },
    fieldByReason: { already_staff: 'email' },
    onSubmit: async (body) => {
      const { email } = await creation.mutateAsync({ body });
      showBanner('success', t('admin.invitations.sent', { email }));
      navigation.goBack();
    },
  });
  const role = useWatch({ control, name: 'role' });

  return (
    <Screen header={<StackHeader title={t('admin.invitations.invite')} />}>
      <FormContent>
        <Heading
          title={t('admin.invitations.heading')}
          subtitle={t('admin.invitations.subtitle')}
        />
        <FormTextField
          control={control}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('auth.fields.email')}
        />
        <FormChipGroup
          control={control}
          name="role"
          label={t('admin.invitations.role')}
          hint={role && t(`admin.invitations.roleHints.${role}`)}
          options={STAFF_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
      </FormContent>
      <Footer>
        <Button
          icon="mail"
          label={t('admin.invitations.send')}
          isPending={isSubmitting}
          onPress={submit}
        />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
