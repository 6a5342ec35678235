import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { useCourseQuery } from '../context/CourseContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { type BestScores, type GameScore, recordScore } from '../models/games';
import { showErrorBanner } from '../services/api/errors';
import type { ContentBundle } from '../services/api/generated';
import { loadBestScores, saveBestScores } from '../services/storage/bestScoreStorage';

function useBestScoresOptions() {
  const { keyValueStorage } = useDeviceServices();
  const { id: userId } = useAccount();
  return queryOptions({
    queryKey: ['bestScores'],
    queryFn: () => loadBestScores(keyValueStorage, userId),
    staleTime: 'static',
  });
}

export interface GameData {
  course: ContentBundle;
  bestScores: BestScores;
}

interface GameDataQuery {
  data: GameData | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The course and the student's personal bests, both read from the phone. */
export function useGameDataQuery(): GameDataQuery {
  const courseQuery = useCourseQuery();
  const scoresQuery = useQuery(useBestScoresOptions());
  const course = courseQuery.data;
  const bestScores = scoresQuery.data;

  return {
    data: course && bestScores && { course, bestScores },
    error: course ? scoresQuery.error : courseQuery.error,
    refetch: () => (course ? scoresQuery.refetch() : courseQuery.refetch()),
  };
}

export function useRecordScore(): (gameScore: GameScore) => void {
  const { keyValueStorage } = useDeviceServices();
  const { id: userId } = useAccount();
  const { queryKey } = useBestScoresOptions();
  const queryClient = useQueryClient();

  return (gameScore) => {
    const bestScores = queryClient.setQueryData(
      queryKey,
      (current) => current && recordScore(current, gameScore),
    );
    if (bestScores) {
      saveBestScores(keyValueStorage, userId, bestScores).catch(showErrorBanner);
    }
  };
}
