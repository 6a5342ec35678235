import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
} from '../../components/ui';
import { useSignOut } from '../../hooks/auth';

export function AccountLoadingScreen({ accountQuery }: { accountQuery: UseQueryResult }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="50%" height={48} />
      <SkeletonBlock height={300} />
      <SkeletonList rowCount={3} />
    </Skeleton>
  );

  return (
    <Screen hidesRetryBanner>
      <QueryBoundary query={accountQuery} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
      {accountQuery.isError && (
        <Footer>
          <Button variant="text" label={t('profile.signOut.action')} onPress={signOut} />
        </Footer>
      )}
    </Screen>
  );
}
