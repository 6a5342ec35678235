import { getMediaFileName, listRequiredPaths } from 'mobile-app/src/models/downloads';

import { API_URL } from './support/addresses';
import { getHeading, getText, openTab } from './support/app';
import { listStoredFiles, resumeMediaDownloads } from './support/downloads';
import { test } from './support/games';
import { interceptNetwork } from './support/network';
import { expect } from './support/test';

test.beforeEach('download a course, then restart offline', async ({ page, theory }) => {
  const course = {
    ...theory.course,
    chapters: [{ ...theory.freeChapter, blocks: [] }],
    questions: [],
    exercises: [],
    films: [],
    signs: theory.course.signs.slice(0, 1),
    priorityRounds: theory.course.priorityRounds.slice(0, 1),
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
  await page.reload();
  await openTab(page, 'Theory');
});

test('the sign game is playable after a cold offline start', async ({ page, theory, games }) => {
  await games.startGame('signs');

  await page.getByRole('radio', { name: theory.course.signs[0].name }).click();

  await expect(getHeading(page, 'New personal best!')).toBeVisible();
});

test('the priority game is playable after a cold offline start', async ({
  page,
  theory,
  games,
}) => {
  await games.startGame('priority');

  await games.tapRoadUsers(theory.course.priorityRounds[0].order);
  await games.leaveRound();

  await expect(getText(page, '1/1')).toBeVisible();
});

test('the braking game is playable after a cold offline start', async ({ page, games }) => {
  await games.startGame('braking');

  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await games.lowerSpeed(2);
    await games.driveUntilHazard();
    await games.brakeAfter(400);
    await games.leaveRound();
  }

  await expect(getText(page, '5/5')).toBeVisible();
});
