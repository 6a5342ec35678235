import { getMediaFileName, listRequiredPaths } from 'mobile-app/src/models/downloads';

import { API_URL } from './support/addresses';
import { getButton, getHeading, getItem, getText, openTab } from './support/app';
import { listStoredFiles, resumeMediaDownloads } from './support/downloads';
import { test } from './support/games';
import { interceptNetwork } from './support/network';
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

test('a student completes the braking game offline', async ({ page, theory, games }) => {
  const setNetworkMode = await interceptNetwork(page);
  await theory.openAsNewStudent();
  await games.startGame('braking');
  await setNetworkMode('offline');

  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await games.lowerSpeed(2);
    await games.driveUntilHazard();
    await games.brakeAfter(400);
    await games.leaveRound();
  }

  await expect(getText(page, '5/5')).toBeVisible();
});

test('a downloaded priority round is playable offline', async ({ page, theory, games }) => {
  const round = theory.course.priorityRounds[0];
  const course = {
    ...theory.course,
    chapters: [{ ...theory.freeChapter, blocks: [] }],
    questions: [],
    exercises: [],
    films: [],
    signs: [],
    priorityRounds: [round],
  };
  await page.route(`${API_URL}/content/bundle?*`, (route) => route.fulfill({ json: course }));
  const setNetworkMode = await interceptNetwork(page);
  await theory.openAsNewStudent();
  await resumeMediaDownloads(page);
  const expectedFiles = listRequiredPaths(course, []).map((path) =>
    expect.stringContaining(getMediaFileName(path)),
  );
  await expect.poll(() => listStoredFiles(page)).toEqual(expect.arrayContaining(expectedFiles));
  await setNetworkMode('offline');

  await games.startGame('priority');
  await games.tapRoadUsers(round.order);

  await expect(getHeading(page, 'Right order!')).toBeVisible();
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
