import type { Page } from '@playwright/test';
import type { AccountRead } from 'mobile-app/src/services/api/generated';

import type { Login } from './support/api';
import { getButton, getField, getHeading, getItem, getText, openApp, openTab } from './support/app';
import { createChatPartners, createMessages, getMessages } from './support/chat';
import { interceptNetwork } from './support/network';
import { attachCorruptPhoto, attachPhoto, denyPhotoAccess } from './support/photos';
import { test as base, expect } from './support/test';
import { ApiWorker } from './support/worker';

const test = base.extend<{ apiWorker: ApiWorker }>({
  apiWorker: async ({ api }, provide) => {
    const apiWorker = new ApiWorker(api);
    await apiWorker.start();
    await provide(apiWorker);
    await apiWorker.kill();
  },
});

async function openStudentChat(page: Page, instructor: Login) {
  await getButton(page, /^Messages/).click();
  await getItem(page, instructor.displayName).click();
}

async function openStaffChat(page: Page, student: Login) {
  await openTab(page, 'Messages');
  await getItem(page, student.displayName).click();
}

async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** A stored message ends with its time, and a pending one with its status. */
async function expectStoredMessages(page: Page, texts: string[]) {
  const patterns = texts.map((text) => new RegExp(`^${text}\\d\\d:\\d\\d`));
  await expect(getMessages(page)).toHaveText(patterns.reverse(), { timeout: 45_000 });
}

test('two browsers exchange text and a photo through a server restart', async ({
  page,
  api,
  apiWorker,
  openOtherDevice,
}) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, student, apiWorker.port);
  await openStudentChat(page, instructor);
  await sendText(page, 'Before');
  const instructorPage = await openOtherDevice(instructor);
  await openStaffChat(instructorPage, student);
  await expectStoredMessages(instructorPage, ['Before']);

  apiWorker.suspend();
  await attachPhoto(getButton(page, 'Attach a photo'));
  await sendText(page, 'In flight');
  await apiWorker.kill();
  await sendText(instructorPage, 'While down');
  await expectStoredMessages(instructorPage, ['Before', 'While down']);
  await apiWorker.start();

  for (const devicePage of [page, instructorPage]) {
    await expectStoredMessages(devicePage, ['Before', 'While down', 'In flight']);
    await expect(getMessages(devicePage).locator('img')).toHaveJSProperty('naturalWidth', 1024);
  }
});

test('a message whose ack is lost is stored once', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  let ackCount = 0;
  await page.routeWebSocket(/\/chat\?/, (socket) =>
    socket.connectToServer().onMessage(async (frame) => {
      const isAck = JSON.parse(String(frame)).type === 'ack';
      ackCount += Number(isAck);
      return isAck && ackCount === 1 ? socket.close() : socket.send(frame);
    }),
  );
  await openApp(page, student);
  await openStudentChat(page, instructor);

  await sendText(page, 'Only once');

  await expect.poll(() => ackCount).toBe(2);
  await expectStoredMessages(page, ['Only once']);
});

test('a draft cannot be sent offline and is sent afterwards', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await getField(page, 'Message').fill('See you Tuesday');

  await setNetworkMode('offline');
  await expect(getText(page, /^No connection$/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await setNetworkMode('online');
  await getButton(page, 'Send').click();

  await expectStoredMessages(page, ['See you Tuesday']);
});

test('a draft survives a restart of the app', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await getField(page, 'Message').fill('Half a thought');

  await page.reload();
  await openStudentChat(page, instructor);

  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('reading a conversation clears the unread count', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, instructor);
  await createMessages(api, student, instructor, ['One', 'Two']);
  const messagesTab = page.getByRole('tab', { name: 'Messages' });
  await expect(messagesTab).toContainText('2');

  await openStaffChat(page, student);
  await expectStoredMessages(page, ['One', 'Two']);
  await getButton(page, 'Back').click();

  await expect(messagesTab).toHaveText(/Messages$/);
});

test('only a conversation that is not open raises a notification', async ({ page, api }) => {
  const { student, instructor, admin } = await createChatPartners(api);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await sendText(page, 'Hello');
  const firstNotification = page.waitForEvent('console', (message) =>
    message.text().startsWith('Notification:'),
  );

  await createMessages(api, instructor, student, ['In the open conversation']);
  await createMessages(api, admin, student, ['In another conversation']);

  expect((await firstNotification).text()).toContain(admin.displayName);
});

test('scrolling up loads older messages', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await createMessages(api, instructor, student, ['The oldest', ...Array(54).fill('Later')]);
  await openApp(page, student);
  await openStudentChat(page, instructor);

  await expect(async () => {
    await getMessages(page).last().scrollIntoViewIfNeeded();
    expect(await getMessages(page).last().innerText()).toContain('The oldest');
  }).toPass();
});

test('a double tap zooms a photo in the viewer', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await attachPhoto(getButton(page, 'Attach a photo'));
  await getButton(page, 'Send').click();
  await getItem(page, 'Photo from').click();
  const photo = page.getByRole('dialog').getByRole('img');

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test('text still sends when photo access is denied', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await denyPhotoAccess(page);

  await getButton(page, 'Attach a photo').click();
  await getButton(page, 'Not now').click();
  await sendText(page, 'Without a photo');

  await expectStoredMessages(page, ['Without a photo']);
});

test('the text of a refused photo returns to the draft', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await attachCorruptPhoto(getButton(page, 'Attach a photo'));
  await sendText(page, 'Look at this');
  await expect(getText(page, 'This file is not a photo')).toBeVisible();

  await getButton(page, 'Edit').click();

  await expect(getField(page, 'Message')).toHaveValue('Look at this');
});

test('an ended link makes the open conversation read-only', async ({ page, api }) => {
  const { student, instructor, admin } = await createChatPartners(api);
  const { schoolLink } = await api.get<AccountRead>(student, '/me');
  await openApp(page, student);
  await openStudentChat(page, instructor);
  await sendText(page, 'Thank you');
  await expectStoredMessages(page, ['Thank you']);

  await api.post(admin, `/school-links/${schoolLink?.id}/end`);

  await expect(getText(page, 'this conversation can only be read')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveCount(0);
});

test('markup in a name and a message shows as typed', async ({ page, api }) => {
  const name = '<i>Åsa</i> & $t(common.back)';
  const text = '<img src=x> **{{name}}** &amp;';
  const { student, instructor } = await createChatPartners(api, name);
  await createMessages(api, instructor, student, [text]);
  await openApp(page, instructor);

  await openTab(page, 'Messages');
  await getItem(page, `You: ${text}`).click();

  await expect(getHeading(page, name)).toBeVisible();
  await expect(getMessages(page)).toContainText(text);
});
