import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Replaces the texts about discarding changes. */
  texts?: { title: string; message: string; confirmLabel: string; dismissLabel: string };
}

/** Asks before a back button or gesture removes a screen that has unsaved input. */
export function DiscardChangesGuard({ hasUnsavedChanges, texts }: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
      {...texts}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
