import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { BattleRead, ReplyRead, ThreadRead } from 'mobile-app/src/services/api/generated';

import type { Api, Login } from './api';
import { getItem } from './app';

/** All users share the forum. Tests post in this category, which leaves the car threads as seeded. */
const POSTING_CATEGORY = 'moped';

export function createForumUser(api: Api) {
  return api.createStudent({ category: POSTING_CATEGORY });
}

export function postThread(api: Api, author: Login) {
  return api.post<ThreadRead>(author, '/threads', {
    category: POSTING_CATEGORY,
    title: `Helmet size ${randomBytes(4).toString('hex')}`,
    body: 'How tight should a new helmet be?',
  });
}

export function postReply(api: Api, author: Login, thread: ThreadRead, body: string) {
  return api.post<ReplyRead>(author, `/threads/${thread.id}/replies`, { body });
}

export async function reportPost(api: Api, post: { id: string }, reporterCount: number) {
  for (let index = 0; index < reporterCount; index++) {
    await api.post(await api.createStudent(), '/reports', { targetId: post.id, reason: 'spam' });
  }
}

/** Opens `thread` from the forum's list. */
export async function openThread(page: Page, thread: { title: string }) {
  await page.getByRole('searchbox').fill(thread.title);
  await getItem(page, thread.title).click();
}

export function inviteToBattle(api: Api, challenger: Login, opponent: Login) {
  return api.post<BattleRead>(challenger, '/battles', { username: opponent.username });
}

/** Option indexes of which the first `score` are correct. */
export async function buildAnswers(api: Api, battle: BattleRead, score: number) {
  const answerKey = await api.get<number[]>(null, `/fixtures/battles/${battle.id}/answer-key`);
  return answerKey.map((correctIndex, index) =>
    index < score ? correctIndex : Number(correctIndex === 0),
  );
}

export async function playRound(api: Api, player: Login, battle: BattleRead, score: number) {
  const answers = await buildAnswers(api, battle, score);
  await api.post(player, `/battles/${battle.id}/round`);
  await api.post(player, `/battles/${battle.id}/result`, { answers });
}
