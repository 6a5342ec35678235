import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundView } from '../../../components/battles/RoundView';
import {
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '../../../components/ui';
import { useBattleRound, useSubmitBattleResult } from '../../../hooks/battles';
import type { ScreenProps } from '../../../navigation/routes';
import { getErrorReason } from '../../../services/api/errors';
import { invalidateTags } from '../../../services/api/queryClient';

function isRoundOverError(error: unknown): boolean {
  const reason = getErrorReason(error);
  return reason === 'round_submitted' || reason === 'battle_closed';
}

export function BattleRoundScreen({ navigation, route }: ScreenProps<'BattleRound'>) {
  const { t } = useTranslation();
  const { battleId } = route.params;
  const queryClient = useQueryClient();
  const roundQuery = useBattleRound(battleId);
  const submitResult = useSubmitBattleResult();
  const hasStarted = roundQuery.isSuccess;
  const isOver =
    submitResult.isSuccess || [roundQuery.error, submitResult.error].some(isRoundOverError);

  useEffect(() => {
    if (hasStarted || isOver) {
      void invalidateTags(queryClient, ['battles']);
    }
    if (isOver) {
      navigation.popTo('Battle', { battleId });
    }
  }, [hasStarted, isOver, battleId, navigation, queryClient]);

  if (!roundQuery.data) {
    return (
      <Screen header={<StackHeader title={t('battles.battle')} leadingAction="close" />}>
        <QueryBoundary query={roundQuery} skeleton={<RoundSkeleton />}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <RoundView
      battleId={battleId}
      round={roundQuery.data}
      isSubmitting={submitResult.isPending || isOver}
      onSubmit={(answers) =>
        submitResult.mutate({ path: { battle_id: battleId }, body: { answers } })
      }
    />
  );
}

function RoundSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} />
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock height={60} />
      <SkeletonBlock height={60} />
      <SkeletonBlock height={60} />
    </Skeleton>
  );
}
