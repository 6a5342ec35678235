import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BattleItem, type BattleSelection } from './BattleItem';
import { BattleRules } from './BattleRules';
import { BattleSkeleton } from './BattleSkeleton';
import { OpenBattles } from './OpenBattles';
import { useClosedBattles, useOpenBattles } from '../../hooks/battles';
import { Button, Column, EmptyState, Footer, QueryBoundary, Section, VirtualList } from '../ui';

export function BattleList(selection: BattleSelection) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openQuery = useOpenBattles();
  const closedQuery = useClosedBattles();
  const battlesQuery = {
    data: openQuery.data && closedQuery.data && { open: openQuery.data, closed: closedQuery.data },
    error: openQuery.error ?? closedQuery.error,
    refetch: () => Promise.all([openQuery.refetch(), closedQuery.refetch()]),
  };
  const hasUnplayedBattle = openQuery.data?.battles.some(({ self }) => !self.result);

  return (
    <Column fill>
      <QueryBoundary query={battlesQuery} skeleton={<BattleSkeleton />}>
        {({ open, closed }) => (
          <VirtualList
            items={closed}
            getKey={(battle) => battle.id}
            renderItem={(battle) => <BattleItem battle={battle} {...selection} />}
            header={
              <>
                {open.battles.length > 0 && <OpenBattles {...open} {...selection} />}
                {closed.length > 0 && <Section title={t('battles.finished')} />}
              </>
            }
            emptyState={open.battles.length > 0 ? undefined : <InvitationPrompt />}
            onRefresh={battlesQuery.refetch}
            pagination={closedQuery}
          />
        )}
      </QueryBoundary>
      <Footer avoidsKeyboard={false}>
        <Button
          variant={hasUnplayedBattle || selection.selectedBattleId ? 'secondary' : 'primary'}
          size="small"
          icon="person-add-outline"
          label={t('battles.invitation.title')}
          onPress={() => navigation.navigate('BattleInvitation')}
        />
      </Footer>
    </Column>
  );
}

function InvitationPrompt() {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        icon="flash"
        title={t('battles.empty.title')}
        message={t('battles.empty.message')}
      />
      <BattleRules />
    </>
  );
}
