import { API_URL } from './support/addresses';
import { getButton, getSheet } from './support/app';
import { fillFields, followLink, getEditorCredentials, openBackOffice } from './support/backOffice';
import { findSeriousViolations } from './support/screenChecks';
import { expect, test } from './support/test';

const PATHS = ['', 'chapters/list', 'questions/create', 'moderation', 'spreadsheets/questions'];

test.beforeEach(async ({ page, api }) => openBackOffice(page, await getEditorCredentials(api)));

test('back office pages are accessible', async ({ page }) => {
  for (const path of PATHS) {
    await page.goto(`${API_URL}/back-office/${path}`);

    expect.soft(await findSeriousViolations(page), `axe on /${path}`).toEqual([]);
  }
});

test('a spreadsheet is imported after its preview', async ({ page }) => {
  const text = `Namn;Ort;Adress;Telefon;E-post;Medlem
Skola ${crypto.randomUUID()};Kiruna;Gatan 1;846500412;norr@example.com;nej`;
  await followLink(page, 'Schools');
  await followLink(page, 'Import and export');
  await page
    .getByLabel('Excel or CSV file')
    .setInputFiles({ name: 'skolor.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

  await getButton(page, 'Preview changes').click();
  await getButton(page, 'Import these changes').click();

  await expect(page.getByText('Imported: 1 created, 0 updated')).toBeVisible();
});

test('an editor builds an image series from existing pictures', async ({ page }) => {
  await page.goto(`${API_URL}/back-office/blocks/create`);
  await page.getByLabel('Type').selectOption('Image series');
  await getButton(page, 'Add item').click();

  await page.locator('#steps .select2').click();
  await page.getByRole('searchbox').fill('signs/B1.');
  await page.getByRole('option', { name: 'signs/B1.svg' }).click();

  await expect(page.locator('#steps img.preview')).toBeVisible();
});

test('ending a membership asks for confirmation', async ({ page, api }) => {
  const { school } = await api.createSchool();
  await page.goto(`${API_URL}/back-office/schools/detail?pk=${school.id}`);

  await getButton(page, 'End membership').click();
  await getButton(getSheet(page), 'End membership').click();

  await expect(page.getByText('is no longer a member')).toBeVisible();
});

test('leaving a changed form asks first', async ({ page }) => {
  await page.goto(`${API_URL}/back-office/schools/create`);
  await fillFields(page, { Name: 'Norr' });
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await followLink(page, 'Cancel');

  expect(dialogTypes).toEqual(['beforeunload']);
});
