import { API_URL } from '../support/addresses';
import { getButton } from '../support/app';
import { test } from '../support/games';
import { expect } from '../support/test';

test('sign game screens', async ({ page, theory, games, t, checkScreen }) => {
  await theory.openAsNewStudent();
  await games.openList();
  await checkScreen('games');

  await games.openIntro('signs');
  await games.startLevel(3);
  await games.answerSign({ isCorrect: true });
  await games.waitForSign();
  await checkScreen('game-signs');

  await getButton(page, t('common.close')).click();
  await checkScreen('game-paused');
  await getButton(page, t('games.pause.resume')).click();

  await games.answerSign({ isCorrect: false });
  await checkScreen('game-signs-wrong');

  await getButton(page, t('common.continue')).click();
  await games.expireSignTimer();
  await checkScreen('game-signs-result');

  await getButton(page, t('games.levels')).click();
  await checkScreen('game-signs-levels');
});

test('priority game screens', async ({ theory, games, checkScreen }) => {
  await theory.openAsNewStudent();
  await games.startGame('priority', 3);
  const { order } = await games.waitForPriorityRound();
  await checkScreen('game-priority');

  await games.tapRoadUsers([order[1], ...order]);
  await checkScreen('game-priority-explained');
  await games.leaveRound();

  for (let roundIndex = 1; roundIndex < 6; roundIndex += 1) {
    await games.tapRoadUsers((await games.waitForPriorityRound()).order);
    await games.leaveRound();
  }
  await checkScreen('game-priority-result');
});

test('braking game screens', async ({ page, theory, games, t, checkScreen }) => {
  await theory.openAsNewStudent();
  await games.startGame('braking');
  await checkScreen('game-braking-speed');

  await games.driveUntilHazard();
  await games.brakeAfter(600);
  await expect(getButton(page, t('games.nextRound'))).toBeVisible();
  await checkScreen('game-braking-stop');
  await games.leaveRound();

  for (let roundIndex = 1; roundIndex < 5; roundIndex += 1) {
    await games.driveUntilHazard();
    await games.brakeAfter(600);
    await games.leaveRound();
  }
  await checkScreen('game-braking-result');
});

test('braking on other surfaces', async ({ page, theory, games, t, checkScreen }) => {
  await theory.openAsNewStudent();
  await games.startGame('braking', 2);
  await games.driveUntilHazard();
  await games.brakeAfter(0);
  await checkScreen('game-braking-false-start');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('games.pause.quit')).click();
  await games.startLevel(3);
  await checkScreen('game-braking-winter');
});

test('a sign that fails to load', async ({ page, theory, games, t, checkScreen }) => {
  await page.route(`${API_URL}/media/**`, (route) => route.abort('internetdisconnected'));
  await theory.openAsNewStudent();
  await games.startGame('signs');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await checkScreen('game-signs-picture-failed');
});
