import { useTranslation } from 'react-i18next';

import { BlockedUserItem } from '../../components/blocking/BlockedUserItem';
import {
  EmptyState,
  QueryBoundary,
  Screen,
  StackHeader,
  Text,
  VirtualList,
} from '../../components/ui';
import { useBlocks } from '../../hooks/blocking';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocksQuery = useBlocks();

  return (
    <Screen header={<StackHeader title={t('blocking.title')} />}>
      <QueryBoundary query={blocksQuery}>
        {(blocks) => (
          <VirtualList
            items={blocks}
            getKey={(block) => block.blockedId}
            renderItem={(block) => <BlockedUserItem block={block} />}
            header={blocks.length > 0 && <Text color="secondary">{t('blocking.explanation')}</Text>}
            emptyState={
              <EmptyState
                tone="success"
                icon="shield-checkmark"
                title={t('blocking.empty.title')}
                message={t('blocking.empty.message')}
              />
            }
            onRefresh={blocksQuery.refetch}
            pagination={blocksQuery}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
