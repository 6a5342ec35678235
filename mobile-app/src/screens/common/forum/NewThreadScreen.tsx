import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryChips } from '../../../components/forum/CategoryChips';
import { AttachmentPreview } from '../../../components/photos/AttachmentPreview';
import { AttachPhotoButton } from '../../../components/photos/AttachPhotoButton';
import {
  Button,
  DiscardChangesGuard,
  FieldFrame,
  Footer,
  FormContent,
  FormTextField,
  Notice,
  Screen,
  StackHeader,
} from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useCreateThread } from '../../../hooks/forum';
import { useWatch } from '../../../hooks/reactHookForm';
import { useApiForm } from '../../../hooks/useApiForm';
import { useClientId } from '../../../hooks/useClientId';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import { getRequirement } from '../../../models/fieldRules';
import type { ScreenProps } from '../../../navigation/routes';
import { vThreadCreate } from '../../../services/api/generated/valibot.gen';
import type { PickedPhoto } from '../../../services/device';

export function NewThreadScreen({ navigation, route }: ScreenProps<'NewThread'>) {
  const { t } = useTranslation();
  const { username } = useAccount();
  const clientId = useClientId();
  const createThread = useCreateThread();
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const { uploadPhoto, uploadProgress } = usePhotoUpload();
  const { control, setValue, setFocus, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vThreadCreate,
    defaultValues: { category: route.params.category, title: '', body: '' },
    onSubmit: async (draft) => {
      const photoRef = await uploadPhoto(photo);
      const thread = await createThread.mutateAsync({ body: { ...draft, photoRef, clientId } });
      navigation.replace('Thread', { threadId: thread.id });
    },
  });
  const [category, body] = useWatch({ control, name: ['category', 'body'] });
  const hasUnsavedPhoto = photo !== null && !isSubmitting && !createThread.isSuccess;

  return (
    <Screen header={<StackHeader title={t('forum.newThread.title')} leadingAction="close" />}>
      <FormContent>
        <FieldFrame label={t('forum.category')}>
          <CategoryChips value={category} onChange={(value) => setValue('category', value)} />
        </FieldFrame>
        <FormTextField
          control={control}
          name="title"
          label={t('forum.newThread.subject')}
          placeholder={t('forum.newThread.subjectPlaceholder')}
          onNext={() => setFocus('body')}
        />
        <FormTextField
          control={control}
          name="body"
          multiline
          label={t('forum.newThread.body')}
          hint={t('forum.newThread.length', {
            characterCount: body.length,
            maxLength: getRequirement(vThreadCreate.entries.body, 'max_code_points'),
          })}
          style={styles.body}
        />
        {photo ? (
          <AttachmentPreview
            photo={photo}
            uploadProgress={uploadProgress}
            onRemove={() => setPhoto(null)}
          />
        ) : (
          <AttachPhotoButton variant="labelled" isDisabled={isSubmitting} onPick={setPhoto} />
        )}
        <Notice icon="shield-checkmark" message={t('forum.newThread.privacy', { username })} />
      </FormContent>
      <Footer>
        <Button label={t('forum.newThread.submit')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges || hasUnsavedPhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160, maxHeight: 240 },
});
