import { API_URL } from './support/addresses';
import { getButton, getField, getHeading, getItem, getText, openApp, openTab } from './support/app';
import { interceptNetwork } from './support/network';
import { expect } from './support/test';
import { test } from './support/theory';

test('acceptance 2: a locked chapter shows the unlock prompt and no content', async ({
  page,
  theory,
}) => {
  const [firstParagraph] = theory.paidChapter.blocks.flatMap((block) =>
    block.type === 'text' ? block.paragraphs : [],
  );
  await theory.openAsNewStudent({ hasGrant: false });

  await theory.openChapter(theory.paidChapter);

  await expect(getHeading(page, 'Unlock through your school')).toBeVisible();
  await expect(page.getByText(firstParagraph.text)).toHaveCount(0);
});

test('acceptance 3: a code unlocks every car chapter and cannot be used again', async ({
  page,
  api,
  theory,
}) => {
  const { admin } = await api.createSchool();
  const validUntil = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const { items } = await api.post<{ items: [{ code: string }] }>(admin, '/grants', {
    category: 'car',
    validUntil,
    codeCount: 1,
  });
  async function enterCode() {
    await getItem(page, 'Enter access code').click();
    await getField(page, 'Access code').fill(items[0].code);
    await getButton(page, 'Unlock').click();
  }
  await theory.openAsNewStudent({ hasGrant: false });
  await theory.openChapter(theory.paidChapter);

  await enterCode();
  await getButton(page, 'Continue').click();

  await expect(getText(page, /^Section 1 of/)).toBeVisible();
  await theory.returnToChapterList();
  await expect(getButton(page, /, (Not read|Reading), /)).toHaveCount(
    theory.course.chapters.length,
  );

  await openTab(page, 'Profile');
  await enterCode();

  await expect(getText(page, /already used/i)).toBeVisible();
});

test('a chapter reopens at the same section after a restart', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  await theory.openChapter(theory.freeChapter);
  await getButton(page, 'Next').click();
  await expect(getText(page, /^Section 2 of/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Theory');
  await theory.openChapter(theory.freeChapter);

  await expect(getText(page, /^Section 2 of/)).toBeVisible();
});

test('a chapter finished offline is ticked on another phone after reconnecting', async ({
  page,
  theory,
  openOtherDevice,
}) => {
  const { freeChapter } = theory;
  const setNetworkMode = await interceptNetwork(page);
  const student = await theory.openAsNewStudent();
  await expect(getItem(page, `${freeChapter.title}, Not read`)).toBeVisible();
  await setNetworkMode('offline');
  await theory.finishChapter(freeChapter);
  await expect(getHeading(page, 'Chapter read')).toBeVisible();

  const merge = page.waitForResponse(`${API_URL}/chapter-completions`);
  await setNetworkMode('online');
  await merge;

  const otherPage = await openOtherDevice(student);
  await openTab(otherPage, 'Theory');
  await expect(getItem(otherPage, `${freeChapter.title}, Read,`)).toBeVisible();
});

test('an image series shows the caption of its next step', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { steps } = await theory.openBlock('imageSeries');

  await getButton(page, 'Next step').click();

  await expect(getText(page, steps[1].caption)).toBeVisible();
});

test('tapping road users in driving order solves the exercise', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { tapAreas, order, explanation } = await theory.openExercise('tapOrder');
  const markedAreas = tapAreas.filter(({ id }) => order.includes(id));

  for (const areaId of order) {
    await theory.tapArea(markedAreas, areaId);
  }

  await expect(getText(page, explanation)).toBeVisible();
});

test('tapping the hazard solves the exercise', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { tapAreas, target, explanation } = await theory.openExercise('findHazard');

  await theory.tapArea(tapAreas, target);

  await expect(getText(page, explanation)).toBeVisible();
});

test('tapping the steps in order solves the exercise', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { steps, explanation } = await theory.openExercise('orderSteps');

  for (const step of steps) {
    await getButton(page, step).click();
  }

  await expect(getText(page, explanation)).toBeVisible();
});

test('matching every pair solves the exercise', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { pairs, explanation } = await theory.openExercise('matchPairs');

  for (const { right } of pairs) {
    await getButton(page, right).click();
  }

  await expect(getText(page, explanation)).toBeVisible();
});

test('a playing film reaches its second caption', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  const { captions } = await theory.openFilm();

  await getButton(page, 'Play the film').click();

  await expect(getText(page, captions[1].text)).toBeVisible();
});

test('a search result opens its section', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  await getButton(page, 'Search the course').click();

  await page.getByRole('searchbox').fill('right-hand rule');
  await getItem(page, 'The right-hand rule').first().click();

  await expect(getHeading(page, 'The right-hand rule').first()).toBeVisible();
});

test('swiping a sign shows the next one in its group', async ({ page, api }) => {
  await openApp(page, await api.createStudent());
  await openTab(page, 'Theory');
  await getButton(page, 'Signs').click();
  await getButton(page, 'B1 Give way').click();

  await getHeading(page, 'Give way').hover();
  await page.mouse.wheel(300, 0);

  await expect(getHeading(page, /^Stop/)).toBeVisible();
});

test('a sign search starts at the top of a scrolled list', async ({ page, theory }) => {
  await theory.openAsNewStudent();
  await getButton(page, 'Signs').click();
  await getButton(page, 'B1 Give way').hover();
  await page.mouse.wheel(0, 2500);
  await expect(getButton(page, 'B1 Give way')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('road');

  await expect(getHeading(page, /^\d+ results$/)).toBeInViewport();
});

test('a failed picture loads after a retry', async ({ page, theory }) => {
  await page.route(`${API_URL}/media/**`, (route) => route.fulfill({ status: 503 }));
  await theory.openAsNewStudent({ hasGrant: false });
  await getButton(page, 'Signs').click();
  await getButton(page, 'B1 Give way').click();
  await expect(getText(page, 'The picture could not be loaded')).toBeVisible();
  await page.unroute(`${API_URL}/media/**`);

  await getButton(page, 'Try again').click();

  await expect(page.locator('img:not([aria-hidden="true"] *)')).toBeVisible();
});
