import { API_URL } from '../support/addresses';
import { getButton, getHeading, getItem, getText } from '../support/app';
import { expect } from '../support/test';
import { installEndlessVoices, test } from '../support/theory';

test('reader screens', async ({ page, theory, t, checkScreen }) => {
  await installEndlessVoices(page);
  await theory.openAsNewStudent({ hasGrant: false });
  await theory.finishChapter(theory.freeChapter);
  await checkScreen('theory-chapter-read');

  await getButton(page, t('theory.finished.nextChapter')).click();
  await checkScreen('theory-reader');

  await getButton(page, t('theory.reader.listen')).click();
  await checkScreen('theory-reader-listening');
  await getButton(page, t('theory.reader.pause')).click();

  await getButton(page, t('theory.reader.textSize')).click();
  await checkScreen('theory-text-size');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('theory.reader.contents')).click();
  await checkScreen('theory-contents');
  await getButton(page, /^3 /).click();

  await theory.returnToChapterList();
  await checkScreen('theory-chapters');

  await theory.openChapter(theory.paidChapter);
  await checkScreen('theory-chapter-locked');
});

test('scene exercises', async ({ page, theory, t, checkScreen }) => {
  await theory.openAsNewStudent();
  const { tapAreas, order } = await theory.openExercise('tapOrder');
  await theory.tapArea(
    tapAreas.filter(({ id }) => order.includes(id)),
    order[0],
  );
  await checkScreen('exercise-tap-order');

  await theory.returnToChapterList();
  const hazardExercise = await theory.openExercise('findHazard');
  await theory.tapArea(hazardExercise.tapAreas, hazardExercise.target);
  await getButton(page, t('exercises.restart')).scrollIntoViewIfNeeded();
  await checkScreen('exercise-find-hazard');
});

test('text exercises', async ({ page, theory, checkScreen }) => {
  await theory.openAsNewStudent();
  const { steps } = await theory.openExercise('orderSteps');
  await getButton(page, steps[0]).click();
  await getButton(page, steps[2]).click();
  await checkScreen('exercise-order-steps');

  await theory.returnToChapterList();
  const { pairs } = await theory.openExercise('matchPairs');
  await getButton(page, pairs[0].right).click();
  await checkScreen('exercise-match-pairs');
});

test('image series and film screens', async ({ page, theory, t, checkScreen }) => {
  await theory.openAsNewStudent();
  await theory.openBlock('imageSeries');
  await getButton(page, t('theory.series.next')).click();
  await checkScreen('theory-image-series');

  await theory.returnToChapterList();
  await getButton(page, t('theory.shortcuts.Films')).click();
  await checkScreen('films');

  await getItem(page, ' s · ').first().click();
  await checkScreen('film');

  await page.route(`${API_URL}/**/*.mp4`, (route) => route.abort());
  await getButton(page, t('films.play')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await checkScreen('film-failed');
});

test('sign screens', async ({ page, theory, t, checkScreen }) => {
  await theory.openAsNewStudent({ hasGrant: false });
  await getButton(page, t('theory.shortcuts.Signs')).click();
  await checkScreen('signs');

  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, t('signs.empty.title'))).toBeVisible();
  await checkScreen('signs-empty');

  await page.getByRole('searchbox').fill('c3');
  await expect(getButton(page, /^C31 /)).toBeVisible();
  await checkScreen('signs-search');

  await getButton(page, /^C31 /).click();
  await checkScreen('sign');
});

test('search screens', async ({ page, theory, t, checkScreen }) => {
  await theory.openAsNewStudent();
  await getButton(page, t('theory.search.title')).click();
  await checkScreen('theory-search');

  await page.getByRole('searchbox').fill('stop');
  await expect(getItem(page, 'stop').first()).toBeVisible();
  await checkScreen('theory-search-results');

  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, t('theory.search.emptyTitle'))).toBeVisible();
  await checkScreen('theory-search-empty');
});

test('the chapter list before the first download', async ({ page, theory, t, checkScreen }) => {
  let failDownload = () => {};
  const downloadFailure = new Promise<void>((resolve) => (failDownload = resolve));
  await page.route(`${API_URL}/content/bundle*`, (route) =>
    downloadFailure.then(() => route.abort()),
  );
  await theory.openAsNewStudent({ hasGrant: false });
  await checkScreen('theory-loading', { isLoading: true });

  failDownload();
  await expect(getText(page, t('common.needsConnection'))).toBeVisible();
  await checkScreen('theory-offline');
});
