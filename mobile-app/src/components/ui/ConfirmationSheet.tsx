import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  isDestructive = false,
  isPending = false,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmationSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button
          variant="text"
          size="small"
          label={dismissLabel ?? t('common.notNow')}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
