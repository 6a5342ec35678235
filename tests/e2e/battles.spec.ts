import type { Page } from '@playwright/test';
import type { BattlePage, BattleRead } from 'mobile-app/src/services/api/generated';

import type { Login } from './support/api';
import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
  openTab,
} from './support/app';
import { buildAnswers, inviteToBattle, playRound } from './support/community';
import { interceptNetwork } from './support/network';
import { expect, test as base } from './support/test';

const test = base.extend<{ challenger: Login; opponent: Login; battle: BattleRead }>({
  challenger: async ({ api }, provide) => provide(await api.createStudent()),
  opponent: async ({ api }, provide) => provide(await api.createStudent()),
  battle: async ({ api, challenger, opponent }, provide) =>
    provide(await inviteToBattle(api, challenger, opponent)),
});

async function openBattles(page: Page) {
  await openTab(page, 'Community');
  await openTab(page, 'Battles');
}

/** Answers from the first question on. The tenth answer hands the round in. */
async function answerQuestions(page: Page, answers: number[]) {
  for (const [index, optionIndex] of answers.entries()) {
    await expect(getHeading(page, `Question ${index + 1} of 10`)).toBeVisible();
    await page.getByRole('radio').nth(optionIndex).click();
    await getButton(page, /^(Next|Hand in)$/).click();
  }
}

test('acceptance 11: the challenger wins when 24 h pass and only they have played', async ({
  page,
  api,
  challenger,
  opponent,
  battle,
}) => {
  await playRound(api, challenger, battle, 3);

  await api.post(null, `/fixtures/battles/${battle.id}/backdate`);

  await openApp(page, challenger);
  await openBattles(page);
  await expect(getHeading(page, 'Finished')).toBeVisible();
  await getItem(page, opponent.username).click();
  await expect(getHeading(page, 'You won')).toBeVisible();
  expect(await api.get(opponent, `/battles/${battle.id}`)).toMatchObject({
    status: 'finished',
    winnerId: challenger.id,
  });
});

test('two users play a whole battle', async ({
  page,
  api,
  challenger,
  opponent,
  openOtherDevice,
}) => {
  const opponentPage = await openOtherDevice(opponent);
  await openBattles(opponentPage);
  await openApp(page, challenger);
  await openBattles(page);

  await getButton(page, 'Challenge a friend').click();
  await getField(page, 'Your friend’s username').fill(`@${opponent.username}`);
  await getButton(page, 'Send challenge').click();
  await expect(getHeading(page, 'Your turn')).toBeVisible();
  const battle = (await api.get<BattlePage>(challenger, '/battles')).items[0]!;
  await getButton(page, 'Play 10 questions').click();
  await answerQuestions(page, await buildAnswers(api, battle, 8));
  await expect(getText(page, '8–?')).toBeVisible();

  await getButton(opponentPage, 'Accept').click();
  await getButton(opponentPage, 'Play 10 questions').click();
  await answerQuestions(opponentPage, await buildAnswers(api, battle, 6));

  await expect(getHeading(opponentPage, 'You lost')).toBeVisible();
  await expect(getHeading(page, 'You won')).toBeVisible();
  await expect(getText(page, '8–6')).toBeVisible();
});

test('a round resumes with its answers after a restart', async ({ page, challenger, battle }) => {
  const answers = [1, 0, 1];
  await openApp(page, challenger);
  await openBattles(page);
  await getButton(page, 'Play 10 questions').click();
  const lastSave = page.waitForResponse(
    (response) =>
      response.url().endsWith(`${battle.id}/answers`) &&
      response.request().postDataJSON().answers[2] !== null,
  );
  await answerQuestions(page, answers);
  await lastSave;

  await page.reload();
  await openBattles(page);
  await getButton(page, 'Continue your round').click();

  await expect(getHeading(page, 'Question 4 of 10')).toBeVisible();
  await getButton(page, 'Previous question').click();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
});

test('answers given offline are handed in after reconnecting', async ({
  page,
  api,
  challenger,
  battle,
}) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, challenger);
  await openBattles(page);
  await getButton(page, 'Play 10 questions').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await setNetworkMode('offline');
  await answerQuestions(page, await buildAnswers(api, battle, 7));
  await expectBanner(page, 'Check your network');

  await setNetworkMode('online');
  await getButton(page, 'Hand in').click();

  await expect(getText(page, '7–?')).toBeVisible();
});

test('starting a battle that has just expired shows its result', async ({
  page,
  api,
  challenger,
  battle,
}) => {
  await openApp(page, challenger);
  await openBattles(page);
  await expect(getButton(page, 'Play 10 questions')).toBeVisible();
  await page.route('**/round?*', async (route) => {
    await api.post(null, `/fixtures/battles/${battle.id}/backdate`);
    await route.fallback();
  });

  await getButton(page, 'Play 10 questions').click();

  await expect(getHeading(page, 'No result')).toBeVisible();
});

test('a declined challenge moves to the finished battles', async ({
  page,
  api,
  challenger,
  opponent,
}) => {
  await inviteToBattle(api, challenger, opponent);
  await openApp(page, opponent);
  await openBattles(page);

  await getButton(page, 'Decline').click();
  await getButton(getSheet(page), 'Decline').click();

  await expect(getItem(page, challenger.username)).toContainText('Declined');
});

test('the notification of a result leads to a rematch', async ({
  page,
  api,
  challenger,
  opponent,
  battle,
}) => {
  await api.post(opponent, `/battles/${battle.id}/accept`);
  await playRound(api, opponent, battle, 4);
  await playRound(api, challenger, battle, 9);
  await openApp(page, opponent);
  await getItem(page, 'Notifications').click();
  await getItem(page, 'The battle is decided').click();

  await getButton(page, 'Rematch').click();

  await expect(getHeading(page, 'Your turn')).toBeVisible();
  const { items } = await api.get<BattlePage>(challenger, '/battles?open=1');
  expect(items).toMatchObject([{ status: 'invited', challengerId: opponent.id }]);
});

test('on a tablet a rematch opens beside the list', async ({
  page,
  api,
  challenger,
  opponent,
  battle,
}) => {
  await api.post(opponent, `/battles/${battle.id}/decline`);
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, challenger);
  await openBattles(page);
  await getItem(page, opponent.username).click();

  await getButton(page, 'Rematch').click();

  await expect(getHeading(page, 'Your turn')).toBeVisible();
  await expect(getHeading(page, 'Active')).toBeVisible();
});
