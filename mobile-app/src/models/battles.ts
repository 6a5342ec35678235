import type { BattleRead } from '../services/api/generated';

interface RoundResult {
  score: number;
  durationMs: number;
  answers: (number | null)[];
}

export interface BattlePlayer {
  /** Null if the account is deleted. */
  user: { id: string; username: string } | null;
  result: RoundResult | null;
}

type BattleState =
  | 'invitation'
  | 'playable'
  | 'started'
  | 'awaitingAcceptance'
  | 'awaitingResult'
  | `${'won' | 'lost'}By${'Score' | 'Time' | 'Default'}`
  | 'draw'
  | 'declined'
  | 'noResult';

/** A battle from the side of one player, `self`, whether they challenged or were challenged. */
export interface Battle extends Pick<
  BattleRead,
  'id' | 'category' | 'outcome' | 'createdAt' | 'expiresAt'
> {
  state: BattleState;
  self: BattlePlayer;
  rival: BattlePlayer;
}

function getPlayer(battle: BattleRead, side: 'challenger' | 'opponent'): BattlePlayer {
  const id = battle[`${side}Id`];
  const username = battle[`${side}Username`];
  const score = battle[`${side}Score`];
  const durationMs = battle[`${side}Ms`];
  const answers = battle[`${side}Answers`];
  return {
    user: id && username ? { id, username } : null,
    result:
      score !== null && durationMs !== null && answers ? { score, durationMs, answers } : null,
  };
}

function getOpenState(battle: BattleRead, self: BattlePlayer): BattleState {
  const isAccepted = battle.status === 'active';
  if (self.result) {
    return isAccepted ? 'awaitingResult' : 'awaitingAcceptance';
  }
  if (!isAccepted && self.user?.id === battle.opponentId) {
    return 'invitation';
  }
  return battle.hasStartedRound ? 'started' : 'playable';
}

function getState(battle: BattleRead, self: BattlePlayer, rival: BattlePlayer): BattleState {
  const { outcome } = battle;
  switch (outcome) {
    case null:
      return getOpenState(battle, self);
    case 'won':
    case 'lost':
      if (!self.result || !rival.result) {
        return `${outcome}ByDefault`;
      }
      return self.result.score === rival.result.score ? `${outcome}ByTime` : `${outcome}ByScore`;
    case 'no_result':
      return 'noResult';
    default:
      return outcome;
  }
}

export function convertBattle(battle: BattleRead, userId: string): Battle {
  const { id, category, outcome, createdAt, expiresAt } = battle;
  const isChallenger = battle.challengerId === userId;
  const self = getPlayer(battle, isChallenger ? 'challenger' : 'opponent');
  const rival = getPlayer(battle, isChallenger ? 'opponent' : 'challenger');
  const state = getState(battle, self, rival);
  return { id, category, outcome, createdAt, expiresAt, state, self, rival };
}

export function isPlayable({ state }: Battle): boolean {
  return state === 'playable' || state === 'started';
}

/** The difference between the players' times: in whole seconds, but exact below one second. */
export function getTimeMarginSec({ self, rival }: Battle): number {
  if (!self.result || !rival.result) {
    return 0;
  }
  const marginSec = Math.abs(self.result.durationMs - rival.result.durationMs) / 1000;
  return marginSec < 1 ? marginSec : Math.round(marginSec);
}

/** Where a round resumes: at the first unanswered question, or at the last one. */
export function getResumeIndex(answers: readonly (number | null)[]): number {
  return answers.includes(null) ? answers.indexOf(null) : answers.length - 1;
}

export function listRivalUsernames(battles: readonly Battle[]): string[] {
  return [...new Set(battles.flatMap(({ rival }) => rival.user?.username ?? []))];
}
