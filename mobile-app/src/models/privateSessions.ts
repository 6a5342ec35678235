import type { PrivateSessionRead, PrivateSessionWrite } from '../services/api/generated';

const DEFAULT_DURATION_MIN = 60;

export function getEditableFields(privateSession: PrivateSessionRead): PrivateSessionWrite {
  const { date, durationMin, supervisorName, routeNote, focusStepIds, done } = privateSession;
  return { date, durationMin, supervisorName, routeNote, focusStepIds, done };
}

/** A new private session, with the supervisor of the first of `latestPrivateSessions`. */
export function createPrivateSessionDraft(
  date: string,
  latestPrivateSessions: PrivateSessionRead[],
): PrivateSessionWrite {
  return {
    date,
    durationMin: DEFAULT_DURATION_MIN,
    supervisorName: latestPrivateSessions[0]?.supervisorName ?? '',
    routeNote: '',
    focusStepIds: [],
    done: false,
  };
}

/** Hours with one decimal. */
export function roundToHours(minuteCount: number): number {
  return Number((minuteCount / 60).toFixed(1));
}

/** Orders a list that has the latest date first: upcoming ones from the nearest, then the others. */
export function orderUpcomingFirst(
  latestFirst: PrivateSessionRead[],
  today: string,
): PrivateSessionRead[] {
  return [
    ...latestFirst.filter(({ date }) => date >= today).reverse(),
    ...latestFirst.filter(({ date }) => date < today),
  ];
}
