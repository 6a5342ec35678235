import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrivateSessionItem } from './PrivateSessionItem';
import { useDrivingStepTitles, useUpdatePrivateSession } from '../../hooks/training';
import { useShareText } from '../../hooks/useShareText';
import { getEditableFields } from '../../models/privateSessions';
import type { PrivateSessionRead } from '../../services/api/generated';
import { playSuccessHaptic } from '../../services/haptics';
import { buildPrivateSessionMessage } from '../../services/privateSessionMessage';
import { spacing } from '../../theme';
import { Button, IconButton, ListCard, Row } from '../ui';

interface PrivateSessionCardProps {
  privateSession: PrivateSessionRead;
  onPress: () => void;
}

/** The student's own private session. A planned one can be marked as done and shared. */
export function PrivateSessionCard({ privateSession, onPress }: PrivateSessionCardProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const focusStepTitles = useDrivingStepTitles(privateSession.focusStepIds);
  const { mutate, isPending, variables } = useUpdatePrivateSession();
  // A virtual list can reuse this component for another item while the request is pending.
  const isSaving = isPending && variables.path.private_session_id === privateSession.id;

  function markDone(): void {
    mutate(
      {
        path: { private_session_id: privateSession.id },
        body: { ...getEditableFields(privateSession), done: true },
      },
      { onSuccess: playSuccessHaptic },
    );
  }

  return (
    <ListCard>
      <PrivateSessionItem privateSession={privateSession} onPress={onPress} />
      {!privateSession.done && (
        <Row style={styles.actions}>
          <Button
            fill
            variant="secondary"
            size="small"
            label={t('training.private.markDone')}
            isPending={isSaving}
            onPress={markDone}
          />
          <IconButton
            icon="share-outline"
            label={t('training.private.share')}
            onPress={() => shareText(buildPrivateSessionMessage(privateSession, focusStepTitles))}
          />
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.md },
});
