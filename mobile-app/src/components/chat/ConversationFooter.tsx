import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unwrap } from 'valibot';

import { useTheme } from '../../context/ThemeContext';
import { useMessageDraft } from '../../hooks/messages';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useChatConnection } from '../../hooks/useChatConnection';
import { getRequirement } from '../../models/fieldRules';
import type { ConversationRead } from '../../services/api/generated';
import { vSendMessageFrame } from '../../services/api/generated/valibot.gen';
import { spacing } from '../../theme';
import { AttachmentPreview } from '../photos/AttachmentPreview';
import { AttachPhotoButton } from '../photos/AttachPhotoButton';
import { Column, contentStyles, Icon, IconButton, Row, Text, TextInput } from '../ui';

const MAX_TEXT_LENGTH = getRequirement(unwrap(vSendMessageFrame.entries.text), 'max_code_points');

export function ConversationFooter({ conversation }: { conversation: ConversationRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();

  return (
    <Column
      style={[
        styles.footer,
        {
          paddingBottom,
          backgroundColor: colors.background.card,
          borderColor: colors.border.divider,
        },
      ]}
    >
      <Column gap="md" style={[contentStyles.column, styles.content]}>
        {conversation.isReadOnly ? (
          <Row gap="md">
            <Icon name="lock-closed" size={20} color="tertiary" />
            <Text color="secondary" fill>
              {t('chat.readOnly.message')}
            </Text>
          </Row>
        ) : (
          <MessageComposer conversationId={conversation.id} />
        )}
      </Column>
    </Column>
  );
}

function MessageComposer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const { isConnected } = useChatConnection();
  const { text, photo, setText, setPhoto, sendDraft } = useMessageDraft(conversationId);
  const isEmpty = text.trim() === '' && photo === null;

  return (
    <>
      {photo && (
        <AttachmentPreview photo={photo} uploadProgress={null} onRemove={() => setPhoto(null)} />
      )}
      <Row gap="md" align="flex-end">
        <AttachPhotoButton onPick={setPhoto} />
        <Column fill>
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            maxLength={MAX_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={isEmpty || !isConnected}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  input: { minHeight: 44, maxHeight: 128 },
});
