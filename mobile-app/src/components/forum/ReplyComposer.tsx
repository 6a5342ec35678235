import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { safeParse } from 'valibot';

import { useCreateReply, useReplyDraft } from '../../hooks/forum';
import { translateIssue } from '../../i18n/translateIssue';
import { showErrorBanner } from '../../services/api/errors';
import { vReplyCreate } from '../../services/api/generated/valibot.gen';
import { Column, Footer, IconButton, Row, Text, TextInput } from '../ui';

interface ReplyComposerProps {
  threadId: string;
  onSent: (replyId: string) => void;
}

export function ReplyComposer({ threadId, onSent }: ReplyComposerProps) {
  const { t } = useTranslation();
  const [draft, saveDraft] = useReplyDraft(threadId);
  const [clientId, setClientId] = useState(randomUUID);
  const createReply = useCreateReply();
  const body = draft.trim();
  const validation = safeParse(vReplyCreate, { body }, { message: translateIssue });
  const errorMessage = body === '' ? undefined : validation.issues?.[0].message;

  async function sendReply(): Promise<void> {
    const reply = await createReply.mutateAsync({
      path: { thread_id: threadId },
      body: { body, clientId },
    });
    setClientId(randomUUID());
    saveDraft('');
    Keyboard.dismiss();
    onSent(reply.id);
  }

  return (
    <Footer>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      <Row gap="md" align="flex-end">
        <Column fill>
          <TextInput
            multiline
            aria-label={t('forum.reply.label')}
            placeholder={t('forum.reply.label')}
            hasError={errorMessage !== undefined}
            readOnly={createReply.isPending}
            value={draft}
            onChangeText={saveDraft}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('forum.reply.send')}
          isDisabled={!validation.success || createReply.isPending}
          onPress={() => void sendReply().catch(showErrorBanner)}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 44, maxHeight: 128 },
});
