import type { Page } from '@playwright/test';
import type { ChecklistPage } from 'mobile-app/src/services/api/generated';

import type { Api, Login } from './support/api';
import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  openApp,
  openTab,
} from './support/app';
import { loseNextResponse } from './support/network';
import { expect, test } from './support/test';
import { installEndlessVoices } from './support/theory';

async function openDrivingTab(page: Page, student: Login, name: string) {
  await openApp(page, student);
  await openTab(page, 'Driving');
  await openTab(page, name);
}

async function createStudentWithPrivateSession(api: Api) {
  const student = await api.createStudent();
  await api.post(student, '/private-sessions', {
    date: '2026-05-16',
    durationMin: 90,
    supervisorName: 'Eva Nyström',
    routeNote: 'To the harbour',
  });
  return student;
}

test('ticking a checklist step raises the percentage on Home', async ({ page, api }) => {
  const student = await api.createStudent();
  const { stepCount } = await api.get<ChecklistPage>(student, '/checklist');
  await openDrivingTab(page, student, 'Checklist');

  await page.getByRole('checkbox').first().click();
  await openTab(page, 'Home');

  await expect(getItem(page, '%')).toContainText(`${Math.floor(100 / stepCount)} %`);
});

test('only the student’s own checklist steps are checkboxes', async ({ page, api }) => {
  const student = await api.createStudent();
  const { items } = await api.get<ChecklistPage>(student, '/checklist');
  const ownSteps = items.filter((step) => step.ownerRole === 'student');

  await openDrivingTab(page, student, 'Checklist');

  await expect(page.getByRole('checkbox')).toHaveCount(ownSteps.length);
});

test('the remaining checklist steps can be read aloud', async ({ page, api }) => {
  await installEndlessVoices(page);
  await openDrivingTab(page, await api.createStudent(), 'Checklist');

  await getButton(page, 'Read the remaining steps aloud').click();

  await expect(getButton(page, 'Stop reading')).toBeVisible();
});

test('a driving step can be read aloud', async ({ page, api }) => {
  await installEndlessVoices(page);
  await openDrivingTab(page, await api.createStudent(), 'Skills');
  await getButton(page, /^1 · /).click();

  await getButton(page, 'Read aloud').click();

  await expect(getButton(page, 'Stop reading')).toBeVisible();
});

test('a saved self-assessment appears on its driving step', async ({ page, api }) => {
  await openDrivingTab(page, await api.createStudent(), 'Skills');
  await getButton(page, /^1 · /).click();

  await page.getByRole('radio', { name: '4: Mostly without help' }).click();
  await getField(page, 'Note (optional)').fill('Mirrors first');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^1 · /)).toHaveAccessibleName(/You: 4 of 5.*Mirrors first/);
});

test('a new private session appears as planned', async ({ page, api }) => {
  await openDrivingTab(page, await api.createStudent(), 'Private');
  await getButton(page, 'Plan a drive').click();

  await page.getByRole('radio', { name: '45 min' }).click();
  await getField(page, 'Supervisor').fill('Eva Nyström');
  await getButton(page, 'Save').click();

  await expect(getItem(page, 'With Eva Nyström')).toHaveAccessibleName(/45 min Planned/i);
});

test('a private session that is saved again after a lost response is listed once', async ({
  page,
  api,
}) => {
  await openDrivingTab(page, await api.createStudent(), 'Private');
  await getButton(page, 'Plan a drive').click();
  await getField(page, 'Supervisor').fill('Eva Nyström');
  await loseNextResponse(page, '/private-sessions');
  await getButton(page, 'Save').click();
  await expectBanner(page, 'Check your network');

  await getButton(page, 'Save').click();

  await expectBanner(page, 'Saved');
  await expect(getItem(page, 'With Eva Nyström')).toHaveCount(1);
});

test('editing a private session keeps its other fields', async ({ page, api }) => {
  await openDrivingTab(page, await createStudentWithPrivateSession(api), 'Private');
  await getItem(page, 'With Eva Nyström').click();

  await getField(page, 'Supervisor').fill('Per Nyström');
  await getButton(page, 'Save').click();

  await expect(getItem(page, 'With Per Nyström')).toContainText(/1 h 30 min.*To the harbour/);
});

test('a private session that is marked as done counts towards the hours on Home', async ({
  page,
  api,
}) => {
  await openDrivingTab(page, await createStudentWithPrivateSession(api), 'Private');

  await getButton(page, 'Mark as done').click();
  await openTab(page, 'Home');

  await expect(getItem(page, '%')).toContainText('1.5 h');
});

test('deleting an edited private session asks no question about the edit', async ({
  page,
  api,
}) => {
  await openDrivingTab(page, await createStudentWithPrivateSession(api), 'Private');
  await getItem(page, 'With Eva Nyström').click();
  await getField(page, 'Supervisor').fill('Per Nyström');

  await getButton(page, 'Delete drive').click();
  await getButton(page, 'Delete').click();

  await expect(getHeading(page, 'Practise between lessons')).toBeVisible();
});

test('a planned private session is shared as text', async ({ page, api }) => {
  await openDrivingTab(page, await createStudentWithPrivateSession(api), 'Private');

  await getButton(page, 'Share with your supervisor').click();

  await expectBanner(page, 'Practice drive on Saturday 16 May, 1 h 30 min');
});
