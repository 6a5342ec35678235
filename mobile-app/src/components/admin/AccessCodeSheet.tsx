import { useTranslation } from 'react-i18next';

import { BatchAttributes } from './BatchAttributes';
import { useRevokeAccessCode, useShareAccessCodes } from '../../hooks/accessCodes';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAccessCode } from '../../models/accessCodes';
import { getStockholmDate } from '../../models/time';
import type { AccessCodeRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { Button, Column, ConfirmationButtons, Notice, Sheet, Text } from '../ui';

interface AccessCodeSheetProps {
  accessCode: AccessCodeRead;
  onOpenBatch?: (createdAt: string) => void;
  onClose: () => void;
}

export function AccessCodeSheet({ accessCode, onOpenBatch, onClose }: AccessCodeSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatLicence } = useFormatters();
  const confirmation = useDisclosure();
  const revocation = useRevokeAccessCode();
  const shareAccessCodes = useShareAccessCodes();
  const { redeemedAt, redeemedByName, status } = accessCode;
  const code = formatAccessCode(accessCode.code);

  function handleRevoked(): void {
    showBanner('success', t('admin.codes.revoked'));
    onClose();
  }

  function openBatch(): void {
    onClose();
    onOpenBatch?.(accessCode.createdAt);
  }

  if (confirmation.isOpen) {
    return (
      <Sheet isOpen overline={code} title={t('admin.codes.revokeTitle')} onClose={onClose}>
        <Text color="secondary">{t('admin.codes.revokeMessage')}</Text>
        <ConfirmationButtons
          isDestructive
          confirmLabel={t('admin.revoke')}
          isPending={revocation.isPending}
          onConfirm={() =>
            revocation.mutate({ path: { grant_id: accessCode.id } }, { onSuccess: handleRevoked })
          }
          onClose={onClose}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen overline={formatLicence(accessCode.category)} title={code} onClose={onClose}>
      <BatchAttributes accessCode={accessCode} />
      {redeemedAt && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={redeemedByName ?? t('schedule.formerStudent')}
          message={t('admin.codes.redeemedOn', {
            date: formatDate(getStockholmDate(redeemedAt), 'withYear'),
          })}
        />
      )}
      {(status === 'expired' || status === 'revoked') && (
        <Notice tone="warning" icon="ban" message={t(`admin.codes.${status}`)} />
      )}
      <Column gap="sm">
        {status === 'unused' && (
          <Button
            icon="share-outline"
            label={t('admin.codes.share', { count: 1 })}
            onPress={() => shareAccessCodes([accessCode])}
          />
        )}
        {onOpenBatch && (
          <Button
            variant="secondary"
            size="small"
            label={t('admin.codes.showBatch')}
            onPress={openBatch}
          />
        )}
        {status === 'unused' && (
          <Button
            variant="dangerText"
            size="small"
            label={t('admin.codes.revoke')}
            onPress={confirmation.open}
          />
        )}
      </Column>
    </Sheet>
  );
}
