import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRemovalSheet } from '../../components/admin/LinkRemovalSheet';
import { LinkRequestCard } from '../../components/admin/LinkRequestCard';
import {
  Button,
  EmptyState,
  QueryBoundary,
  Screen,
  StackHeader,
  Text,
  VirtualList,
} from '../../components/ui';
import { usePendingLinks } from '../../hooks/membership';
import type { StudentLinkRead } from '../../services/api/generated';

/** The pending links. An active link is ended on Student detail. */
export function SchoolLinksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linksQuery = usePendingLinks();
  const [linkToReject, setLinkToReject] = useState<StudentLinkRead | null>(null);

  const emptyState = (
    <EmptyState
      tone="success"
      icon="checkmark-done"
      title={t('admin.links.emptyTitle')}
      message={t('admin.links.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('students.showAll')}
        onPress={() => navigation.navigate('StaffTabs', { screen: 'Students' }, { pop: true })}
      />
    </EmptyState>
  );

  return (
    <Screen header={<StackHeader title={t('admin.links.requests')} />}>
      <QueryBoundary query={linksQuery}>
        {(links) => (
          <VirtualList
            layout="cards"
            items={links}
            getKey={(link) => link.id}
            renderItem={(link) => (
              <LinkRequestCard link={link} onReject={() => setLinkToReject(link)} />
            )}
            header={
              links.length > 0 && <Text color="secondary">{t('admin.links.explanation')}</Text>
            }
            emptyState={emptyState}
            onRefresh={linksQuery.refetch}
          />
        )}
      </QueryBoundary>
      {linkToReject && (
        <LinkRemovalSheet
          action="reject"
          linkId={linkToReject.id}
          studentName={linkToReject.displayName}
          onClose={() => setLinkToReject(null)}
        />
      )}
    </Screen>
  );
}
