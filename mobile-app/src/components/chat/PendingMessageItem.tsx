import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from './MessageBubble';
import { useChat } from '../../context/ChatContext';
import { useReturnToDraft } from '../../hooks/messages';
import { useChatConnection } from '../../hooks/useChatConnection';
import type { ErrorReason } from '../../services/api/generated';
import type { PendingMessage } from '../../services/chat/ChatOutbox';
import { photoStyles } from '../photos/Photo';
import { Button, Column, Icon, ProgressBar, Row, Text } from '../ui';

export function PendingMessageItem({ message }: { message: PendingMessage }) {
  const { t } = useTranslation();
  const { text, photo, photoPath, uploadProgress, failureReason } = message;
  const statusColor = failureReason ? 'danger' : 'tertiary';

  return (
    <Column>
      <MessageBubble
        isOwn
        text={text}
        photo={
          photo && (
            <Column gap="xs">
              <Image source={{ uri: photo.uri }} accessibilityLabel="" style={photoStyles.frame} />
              {!photoPath && !failureReason && (
                <ProgressBar label={t('photos.uploading')} fraction={uploadProgress} />
              )}
            </Column>
          )
        }
      >
        <Text variant="caption" color={statusColor}>
          {t(failureReason ? 'chat.notSent' : 'chat.sending')}
        </Text>
        <Icon
          name={failureReason ? 'alert-circle' : 'time-outline'}
          size={14}
          color={statusColor}
        />
      </MessageBubble>
      {failureReason && <FailureActions message={message} reason={failureReason} />}
    </Column>
  );
}

function FailureActions({ message, reason }: { message: PendingMessage; reason: ErrorReason }) {
  const { t } = useTranslation();
  const { outbox } = useChat();
  const { isConnected } = useChatConnection();
  const returnToDraft = useReturnToDraft();
  const isEditable = message.text !== '' && reason !== 'conversation_read_only';

  return (
    <Column align="flex-end">
      <Text role="alert" variant="caption" color="danger" align="right">
        {reason === 'throttled'
          ? t('chat.throttled')
          : t([`errors.reasons.${reason}`, 'errors.unexpected'])}
      </Text>
      <Row wrap justify="flex-end">
        <Button
          variant="text"
          size="small"
          label={t(isEditable ? 'common.edit' : 'common.delete')}
          onPress={() =>
            isEditable ? returnToDraft(message) : outbox.discardMessage(message.clientId)
          }
        />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('chat.sendAgain')}
          isDisabled={!isConnected}
          onPress={() => outbox.deliverMessage(message)}
        />
      </Row>
    </Column>
  );
}
