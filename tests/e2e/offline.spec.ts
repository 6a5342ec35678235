import {
  getUnsentDataPrefix,
  INSTALLATION_KEY,
  SETTINGS_KEY,
} from 'mobile-app/src/services/storage/storageKeys';

import { API_URL } from './support/addresses';
import { getButton, getHeading, getItem, getSheet, getText, openTab } from './support/app';
import {
  countLoadedImages,
  expectDownloadStatus,
  listStoredFiles,
  resumeMediaDownloads,
  serveSmallCourse,
} from './support/downloads';
import { interceptNetwork } from './support/network';
import { answerQuestions, createAttempt, listAttempts } from './support/study';
import { expect } from './support/test';
import { test } from './support/theory';

const DAY_MS = 24 * 60 * 60 * 1000;

function getFirstParagraph(chapter) {
  return chapter.blocks.find(({ type }) => type === 'text').paragraphs[0].text;
}

/** Ends on the Downloads screen. */
async function downloadCourse({ page, theory, t }) {
  const course = await serveSmallCourse(page, theory.course);
  const setNetworkMode = await interceptNetwork(page);
  const student = await theory.openAsNewStudent();
  await resumeMediaDownloads(page);
  await getButton(page, 'Downloads').click();
  await expectDownloadStatus(page, t, 'complete');

  async function restartOffline() {
    await setNetworkMode('offline');
    await page.reload();
    await openTab(page, 'Theory');
  }
  return { course, student, restartOffline, setNetworkMode };
}

async function openResult(page, score) {
  await openTab(page, 'Tests');
  await getButton(page, 'History').click();
  await getItem(page, score).click();
}

test('a cold start with no network opens signed in, with the course', async ({
  page,
  theory,
  t,
}) => {
  const { course, restartOffline } = await downloadCourse({ page, theory, t });

  await restartOffline();

  await test.step('a chapter', async () => {
    await theory.openChapter(theory.freeChapter);
    await expect(getText(page, getFirstParagraph(theory.freeChapter))).toBeVisible();
    await theory.returnToChapterList();
  });
  await test.step('the signs', async () => {
    await getButton(page, 'Signs').click();
    await expect.poll(() => countLoadedImages(page)).toBe(course.signs.length);
    await getButton(page, 'Back').click();
  });
  await test.step('a question with its picture', async () => {
    await openTab(page, 'Tests');
    await getItem(page, 'Quick test').click();
    await expect(page.getByRole('radio').first()).toBeVisible();
    await expect.poll(() => countLoadedImages(page)).toBe(1);
  });
});

test('wrong answers are retried after a cold offline start, and the result is sent later', async ({
  page,
  api,
  theory,
  t,
}) => {
  const { course, student, restartOffline, setNetworkMode } = await downloadCourse({
    page,
    theory,
    t,
  });
  const { questionIds } = await createAttempt(api, student, {
    type: 'quick',
    questions: course.questions,
    wrongCount: 3,
  });
  await page.reload();
  await openResult(page, '7/10');
  await restartOffline();
  await openResult(page, '7/10');

  await getButton(page, 'Retry 3 wrong answers').click();
  await expect.poll(() => countLoadedImages(page)).toBe(1);
  await answerQuestions(page, t, 3);

  await expect(getText(page, t('tests.result.pending'))).toBeVisible();
  await setNetworkMode('online');
  await expect
    .poll(() => listAttempts(api, student))
    .toMatchObject([{ type: 'retry', questionIds: questionIds.slice(0, 3) }, { type: 'quick' }]);
});

test('a downloaded film plays offline', async ({ page, theory, t }) => {
  const { course, restartOffline } = await downloadCourse({ page, theory, t });
  const { title } = course.films[0];
  await getButton(page, `Download: ${title}`).click();
  await expect(getButton(page, `Remove: ${title}`)).toBeVisible();
  await restartOffline();

  await getButton(page, 'Films').click();
  await getItem(page, title).click();
  await getButton(page, t('films.play')).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('removing the films deletes their files', async ({ page, theory, t }) => {
  const { course } = await downloadCourse({ page, theory, t });
  const listFilmFiles = async () =>
    (await listStoredFiles(page)).filter((path) => path.endsWith('.mp4'));
  await getButton(page, /^Download all/).click();
  await expect.poll(listFilmFiles).toHaveLength(course.films.length);

  await getButton(page, 'Remove all').click();
  await getButton(getSheet(page), 'Remove').click();

  await expect.poll(listFilmFiles).toEqual([]);
});

test('a grant that expires offline locks its chapters', async ({ page, theory }) => {
  const paragraph = getText(page, getFirstParagraph(theory.paidChapter));
  const setNetworkMode = await interceptNetwork(page);
  await theory.openAsNewStudent();
  await theory.openChapter(theory.paidChapter);
  await expect(paragraph).toBeVisible();
  await setNetworkMode('offline');

  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS);
  await page.reload();
  await openTab(page, 'Theory');
  await theory.openChapter(theory.paidChapter);

  await expect(getHeading(page, 'Unlock through your school')).toBeVisible();
  await expect(paragraph).toHaveCount(0);
});

test('a restart with an unchanged course gets a 304', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  await theory.openChapter(theory.freeChapter);
  const bundleResponse = page.waitForResponse(`${API_URL}/content/bundle?*`);

  await page.reload();

  expect((await bundleResponse).status()).toBe(304);
});

test('signing out during a download leaves nothing but unsent data', async ({ page, theory }) => {
  const student = await theory.openAsNewStudent();
  await openTab(page, 'Profile');
  await getItem(page, 'Sign out').click();
  await resumeMediaDownloads(page);
  await expect.poll(async () => (await listStoredFiles(page)).length).toBeGreaterThan(10);

  await getButton(getSheet(page), 'Sign out').click();

  await expect(getButton(page, 'Start for free')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
  const keys = await page.evaluate(() => Object.keys(localStorage).sort());
  expect(keys.filter((key) => !key.startsWith(getUnsentDataPrefix(student.id)))).toEqual([
    INSTALLATION_KEY,
    SETTINGS_KEY,
  ]);
});
