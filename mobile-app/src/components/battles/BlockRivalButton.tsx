import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { BlockConfirmation } from '../blocking/BlockConfirmation';
import { IconButton, Sheet } from '../ui';

export function BlockRivalButton({ rival }: { rival: { id: string; username: string } }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="ban-outline"
        label={t('blocking.block', { name: rival.username })}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={t('blocking.confirmTitle')} onClose={sheet.close}>
        <BlockConfirmation user={rival} onBlocked={sheet.close} onCancel={sheet.close} />
      </Sheet>
    </>
  );
}
