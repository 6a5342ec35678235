import { useTranslation } from 'react-i18next';

import { PrivateSessionFields } from '../../../components/training/PrivateSessionFields';
import {
  Button,
  ConfirmationSheet,
  DiscardChangesGuard,
  Footer,
  FormContent,
  IconButton,
  Screen,
  StackHeader,
} from '../../../components/ui';
import {
  useCreatePrivateSession,
  useDeletePrivateSession,
  usePrivateSessions,
  useUpdatePrivateSession,
} from '../../../hooks/training';
import { useApiForm } from '../../../hooks/useApiForm';
import { useClientId } from '../../../hooks/useClientId';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useToday } from '../../../hooks/useToday';
import { createPrivateSessionDraft, getEditableFields } from '../../../models/privateSessions';
import type { ScreenProps } from '../../../navigation/routes';
import { vPrivateSessionWrite } from '../../../services/api/generated/valibot.gen';
import { showBanner } from '../../../services/banners';

/** Creates a private session, or edits one of the list from which the screen was opened. */
export function PrivateSessionScreen({ navigation, route }: ScreenProps<'PrivateSession'>) {
  const { t } = useTranslation();
  const today = useToday();
  const deletionSheet = useDisclosure();
  const clientId = useClientId();
  const createPrivateSession = useCreatePrivateSession();
  const updatePrivateSession = useUpdatePrivateSession({ isErrorHandled: true });
  const deletePrivateSession = useDeletePrivateSession();
  const privateSessions = usePrivateSessions().data?.items ?? [];
  const privateSession = privateSessions.find(({ id }) => id === route.params?.privateSessionId);
  const path = route.params && { private_session_id: route.params.privateSessionId };

  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vPrivateSessionWrite,
    defaultValues: privateSession
      ? getEditableFields(privateSession)
      : createPrivateSessionDraft(today, privateSessions),
    onSubmit: async (body) => {
      await (path
        ? updatePrivateSession.mutateAsync({ path, body })
        : createPrivateSession.mutateAsync({ body: { ...body, clientId } }));
      showBanner('success', t('common.saved'));
      navigation.goBack();
    },
  });
  const isDeleting = deletePrivateSession.isPending || deletePrivateSession.isSuccess;

  function handleDeleted(): void {
    showBanner('success', t('training.private.deletion.done'));
    deletionSheet.close();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader title={t(path ? 'training.private.edit' : 'training.private.plan')}>
          {path && (
            <IconButton
              icon="trash-outline"
              label={t('training.private.deletion.action')}
              onPress={deletionSheet.open}
            />
          )}
        </StackHeader>
      }
    >
      <FormContent>
        <PrivateSessionFields control={control} />
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      {path && (
        <ConfirmationSheet
          isDestructive
          isOpen={deletionSheet.isOpen}
          title={t('training.private.deletion.title')}
          message={t('training.private.deletion.message')}
          confirmLabel={t('common.delete')}
          isPending={deletePrivateSession.isPending}
          onConfirm={() => deletePrivateSession.mutate({ path }, { onSuccess: handleDeleted })}
          onClose={deletionSheet.close}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges && !isDeleting} />
    </Screen>
  );
}
