import { useTranslation } from 'react-i18next';

import { useUnblockUser } from '../../hooks/blocking';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { getStockholmDate } from '../../models/time';
import type { UserBlockRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { Avatar, Button, ListItem } from '../ui';

export function BlockedUserItem({ block }: { block: UserBlockRead }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowPhone();
  const unblockUser = useUnblockUser();
  const { blockedId, username: name, createdAt } = block;

  function removeBlock(): void {
    unblockUser.mutate(
      { path: { user_id: blockedId } },
      { onSuccess: () => showBanner('success', t('blocking.unblocked', { name })) },
    );
  }

  return (
    <ListItem
      title={name}
      subtitle={t('blocking.since', { date: formatDate(getStockholmDate(createdAt), 'withYear') })}
      leading={isNarrow ? undefined : <Avatar name={name} />}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('blocking.unblock')}
          spokenLabel={t('blocking.unblockUser', { name })}
          isPending={unblockUser.isPending}
          onPress={removeBlock}
        />
      }
    />
  );
}
