import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import { useNotificationPermissionRequest } from './useNotificationDelivery';
import { useAccount } from '../context/AccountContext';
import { useContentLocale } from '../context/CourseContext';
import { i18n } from '../i18n';
import { convertBattle } from '../models/battles';
import { getErrorReason, showErrorBanner } from '../services/api/errors';
import { type BattleRead, startBattleRound } from '../services/api/generated';
import {
  acceptBattleMutation,
  createBattleMutation,
  declineBattleMutation,
  getBattleOptions,
  listBattlesInfiniteOptions,
  listBattlesOptions,
  saveBattleAnswersMutation,
  submitBattleResultMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { showBanner } from '../services/banners';

export function useOpenBattles() {
  const userId = useAccount().id;
  return useQuery({
    ...listBattlesOptions({ query: { open: true } }),
    select: ({ items, maxOpenCount }) => ({
      battles: items.map((battle) => convertBattle(battle, userId)),
      maxOpenCount,
    }),
  });
}

export function useClosedBattles() {
  const userId = useAccount().id;
  return useInfiniteQuery({
    ...listBattlesInfiniteOptions({ query: { open: false } }),
    ...cursorPagination,
    select: (data) => selectItems(data).map((battle) => convertBattle(battle, userId)),
  });
}

export function useBattle(battleId: string) {
  const userId = useAccount().id;
  const locale = useContentLocale();
  return useQuery({
    ...getBattleOptions({ path: { battle_id: battleId }, query: { locale } }),
    select: (detail) => ({ battle: convertBattle(detail, userId), questions: detail.questions }),
    refetchOnMount: 'always',
  });
}

/** Writes a mutation's response to the cached detail, so that it offers no outdated action. */
function useBattleCacheUpdate(): (battle: BattleRead) => void {
  const queryClient = useQueryClient();
  const locale = useContentLocale();
  return (battle) =>
    queryClient.setQueryData(
      getBattleOptions({ path: { battle_id: battle.id }, query: { locale } }).queryKey,
      (detail) => detail && { ...detail, ...battle },
    );
}

export function useCreateBattle({ isErrorHandled = false } = {}) {
  const requestPermission = useNotificationPermissionRequest();
  return useMutation({
    ...createBattleMutation(),
    onSuccess({ opponentUsername }) {
      showBanner('success', i18n.t('battles.invitation.sent', { name: opponentUsername }));
      requestPermission();
    },
    meta: { isErrorHandled, invalidates: ['battles'] },
  });
}

export function useAcceptBattle() {
  const updateCache = useBattleCacheUpdate();
  const requestPermission = useNotificationPermissionRequest();
  return useMutation({
    ...acceptBattleMutation(),
    onSuccess(battle) {
      updateCache(battle);
      requestPermission();
    },
    meta: { invalidates: ['battles'] },
  });
}

export function useDeclineBattle() {
  return useMutation({
    ...declineBattleMutation(),
    onSuccess: useBattleCacheUpdate(),
    meta: { invalidates: ['battles'] },
  });
}

/** Starts or resumes the round. The request is idempotent, and is sent once for each mount. */
export function useBattleRound(battleId: string) {
  const locale = useContentLocale();
  return useQuery({
    queryKey: ['battleRound', battleId, locale],
    async queryFn() {
      const { data } = await startBattleRound({ path: { battle_id: battleId }, query: { locale } });
      // The phone's clock can differ from the server's, so the start is derived on the phone.
      return { ...data, startedAtMs: Date.now() - data.elapsedMs };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveBattleAnswers() {
  return useMutation({
    ...saveBattleAnswersMutation(),
    // A scope runs its mutations in order, so older answers never overwrite newer ones.
    scope: { id: 'battleAnswers' },
    meta: { isErrorHandled: true },
  });
}

export function useSubmitBattleResult() {
  return useMutation({
    ...submitBattleResultMutation(),
    onSuccess: useBattleCacheUpdate(),
    onError(error) {
      // The refusal of a retry after a lost response. The screen opens the stored result.
      if (getErrorReason(error) !== 'round_submitted') {
        showErrorBanner(error);
      }
    },
    meta: { isErrorHandled: true },
  });
}
