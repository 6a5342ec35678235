import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessCodeList } from '../../components/admin/AccessCodeList';
import {
  Button,
  ChipGroup,
  EmptyState,
  Footer,
  ListToolbar,
  QueryBoundary,
  Screen,
  SearchField,
  StackHeader,
} from '../../components/ui';
import { useAccessCodes } from '../../hooks/accessCodes';
import type { AccessCodeStatus } from '../../services/api/generated';
import { vAccessCodeStatus } from '../../services/api/generated/valibot.gen';

export function AccessCodesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<AccessCodeStatus | null>(null);
  const codesQuery = useAccessCodes({ status, q: searchText });
  const emptyReason = status || searchText ? 'noMatch' : 'empty';
  const statusOptions = vAccessCodeStatus.options.map((value) => ({
    value,
    label: t(`admin.codes.statuses.${value}`),
  }));

  return (
    <Screen header={<StackHeader title={t('admin.codes.title')} />}>
      <ListToolbar>
        <SearchField placeholder={t('admin.codes.search')} onSearch={setSearchText} />
        <ChipGroup
          isScrollable
          label={t('admin.codes.status')}
          options={[{ value: null, label: t('common.all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      </ListToolbar>
      <QueryBoundary query={codesQuery}>
        {(accessCodes) => (
          <AccessCodeList
            accessCodes={accessCodes}
            emptyState={
              <EmptyState
                icon="key"
                title={t(`admin.codes.${emptyReason}.title`)}
                message={t(`admin.codes.${emptyReason}.message`)}
              />
            }
            pagination={codesQuery}
            onRefresh={codesQuery.refetch}
            onOpenBatch={(createdAt) => navigation.navigate('AccessCodeBatch', { createdAt })}
          />
        )}
      </QueryBoundary>
      <Footer>
        <Button
          icon="key"
          label={t('admin.codes.generate')}
          onPress={() => navigation.navigate('NewAccessCodes')}
        />
      </Footer>
    </Screen>
  );
}
