import { useTranslation } from 'react-i18next';

import { AccessCodeList } from '../../components/admin/AccessCodeList';
import { BatchAttributes } from '../../components/admin/BatchAttributes';
import { CategoryIcon } from '../../components/brand/CategoryIcon';
import {
  Button,
  Card,
  Column,
  Footer,
  Heading,
  QueryBoundary,
  Row,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAccessCodeBatch, useShareAccessCodes } from '../../hooks/accessCodes';
import { useFormatters } from '../../hooks/useFormatters';
import { getItemAt } from '../../models/arrays';
import type { ScreenProps } from '../../navigation/routes';
import type { AccessCodeRead } from '../../services/api/generated';

export function AccessCodeBatchScreen({ route }: ScreenProps<'AccessCodeBatch'>) {
  const { t } = useTranslation();
  const batchQuery = useAccessCodeBatch(route.params.createdAt);
  const shareAccessCodes = useShareAccessCodes();
  const unusedCodes = batchQuery.data?.filter(({ status }) => status === 'unused') ?? [];

  return (
    <Screen header={<StackHeader title={t('admin.codes.batch')} />}>
      <QueryBoundary query={batchQuery}>
        {(accessCodes) => (
          <AccessCodeList
            accessCodes={accessCodes}
            header={<BatchSummary accessCodes={accessCodes} />}
            onRefresh={batchQuery.refetch}
          />
        )}
      </QueryBoundary>
      {unusedCodes.length > 0 && (
        <Footer>
          <Button
            icon="share-outline"
            label={t('admin.codes.share', { count: unusedCodes.length })}
            onPress={() => shareAccessCodes(unusedCodes)}
          />
        </Footer>
      )}
    </Screen>
  );
}

function BatchSummary({ accessCodes }: { accessCodes: AccessCodeRead[] }) {
  const { t } = useTranslation();
  const { formatLicence } = useFormatters();
  const firstCode = getItemAt(accessCodes, 0);

  return (
    <Card tone="accent">
      <Row>
        <Column fill>
          <Heading
            variant="display"
            overline={formatLicence(firstCode.category)}
            title={t('admin.codes.count', { count: accessCodes.length })}
          />
        </Column>
        <CategoryIcon category={firstCode.category} size={52} color="accent" />
      </Row>
      <BatchAttributes accessCode={firstCode} />
    </Card>
  );
}
