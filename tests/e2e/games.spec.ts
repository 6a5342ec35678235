import { getButton, getHeading, getItem, getText, openTab } from './support/app';
import { test } from './support/games';
import { expect } from './support/test';

test('a trial student completes the sign game and keeps the best after a restart', async ({
  page,
  theory,
  games,
}) => {
  await theory.openAsNewStudent({ hasGrant: false });
  await games.startGame('signs');
  await games.answerSign({ isCorrect: true });
  await games.answerSign({ isCorrect: true });
  await games.expireSignTimer();
  await expect(getHeading(page, 'New personal best!')).toBeVisible();

  await page.reload();
  await openTab(page, 'Theory');
  await games.openList();
  await games.openIntro('signs');

  await expect(page.getByRole('radio', { name: 'Level 1' })).toContainText('Personal best: 20');
});

test('the result lists a missed sign with its meaning', async ({ page, theory, games }) => {
  await theory.openAsNewStudent();
  await games.startGame('signs', 3);

  const sign = await games.answerSign({ isCorrect: false });
  await getButton(page, 'Continue').click();
  await games.expireSignTimer();

  await expect(getItem(page, sign.meaning)).toBeVisible();
});

test('a game pauses when the app goes to the background', async ({ page, theory, games }) => {
  await theory.openAsNewStudent();
  await games.startGame('signs');
  await games.waitForSign();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(getHeading(page, 'Paused')).toBeVisible();
  await page.clock.fastForward(120_000);

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^[4-6]\d seconds left$/);
});

test('a student completes the priority game', async ({ page, theory, games }) => {
  await theory.openAsNewStudent({ hasGrant: false });
  await games.startGame('priority', 3);

  for (let roundIndex = 0; roundIndex < 6; roundIndex += 1) {
    const { order } = await games.waitForPriorityRound();
    await games.tapRoadUsers(order);
    await games.leaveRound();
  }

  await expect(getText(page, '6/6')).toBeVisible();
});

test('a correctly chosen road user drives out of the picture', async ({ page, theory, games }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await theory.openAsNewStudent();
  await games.startGame('priority');
  const { order, roadUsers } = await games.waitForPriorityRound();
  const sprite = games.getMovingSprite(roadUsers.filter(({ id }) => id === order[0])[0].spriteRef);
  await expect(sprite).toBeInViewport({ ratio: 0.5 });

  await games.tapRoadUsers([order[0]]);

  await expect(sprite).not.toBeInViewport({ ratio: 0.2 });
});
