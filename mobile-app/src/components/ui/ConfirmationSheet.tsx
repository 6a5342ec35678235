import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
}

/** For an open `Sheet` whose content changes to a question. */
export function ConfirmationButtons({
  confirmLabel,
  dismissLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isPending = false,
}: ConfirmationButtonsProps) {
  const { t } = useTranslation();
  return (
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
        onPress={onClose}
      />
    </Column>
  );
}

interface ConfirmationSheetProps extends SheetProps, ConfirmationButtonsProps {
  message?: string;
}

export function ConfirmationSheet({
  message,
  children,
  ...props
}: PropsWithChildren<ConfirmationSheetProps>) {
  return (
    <Sheet {...props}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      <ConfirmationButtons {...props} />
    </Sheet>
  );
}
