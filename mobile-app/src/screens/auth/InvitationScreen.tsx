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
import { usePreviewInvitation } from '../../hooks/membership';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { vInvitationCode } from '../../services/api/generated/valibot.gen';

export function InvitationScreen({ navigation }: ScreenProps<'Invitation'>) {
  const { t } = useTranslation();
  const previewMutation = usePreviewInvitation();
  const { control, submit, isSubmitting } = useApiForm({
    schema: vInvitationCode,
    defaultValues: { code: '' },
    fieldByReason: { invalid_invitation: 'code' },
    onSubmit: async (body) => {
      const invitation = await previewMutation.mutateAsync({ body });
      navigation.navigate('AcceptInvitation', { code: body.code, invitation });
    },
  });

  return (
    <Screen header={<StackHeader title={t('invitation.title')} />}>
      <FormContent>
        <Heading title={t('invitation.heading')} subtitle={t('invitation.subtitle')} />
        <FormTextField
          control={control}
          name="code"
          kind="code"
          label={t('invitation.code')}
          hint={t('invitation.codeHint')}
          onSubmitEditing={submit}
        />
      </FormContent>
      <Footer>
        <Button label={t('common.continue')} isPending={isSubmitting} onPress={submit} />
      </Footer>
    </Screen>
  );
}
