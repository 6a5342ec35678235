import type { AccountRead } from 'mobile-app/src/services/api/generated';

import {
  closeSheet,
  getButton,
  getField,
  getHeading,
  getItem,
  getText,
  openApp,
  openTab,
} from '../support/app';
import { createChatPartners, createMessages, getMessages } from '../support/chat';
import { interceptNetwork } from '../support/network';
import { attachPhoto, denyPhotoAccess } from '../support/photos';
import { expect, test } from '../support/test';

test("the student's chat", async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, await api.getSeededLogin('student'));
  await getItem(page, t('chat.title')).click();
  await checkScreen('chat-list');

  await getItem(page, 'Jonas Berg').click();
  await getItem(page, t('photos.from', { name: 'Alva Lindqvist' })).click();
  await checkScreen('chat-photo-viewer');

  await closeSheet(page, t('common.close'));
  await checkScreen('chat-conversation');

  await getField(page, t('chat.message')).fill('Tack! Vi ses på tisdag');
  await setNetworkMode('offline');
  await expect(getButton(page, t('chat.send'))).toBeDisabled();
  await checkScreen('chat-offline');
});

test('a first message with a photo', async ({ page, api, t, checkScreen }) => {
  const { student, instructor } = await createChatPartners(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await getItem(page, t('chat.title')).click();
  await getItem(page, instructor.displayName).click();
  await attachPhoto(getButton(page, t('photos.attach')));
  await checkScreen('chat-empty-with-attachment');

  await setNetworkMode('failing');
  await getButton(page, t('chat.send')).click();
  await expect(getText(page, t('chat.notSent'))).toBeVisible();
  await checkScreen('chat-not-sent');

  await setNetworkMode('slow');
  await getButton(page, t('chat.sendAgain')).click();
  await checkScreen('chat-sending');

  await denyPhotoAccess(page);
  await getButton(page, t('photos.attach')).click();
  await checkScreen('chat-photo-access');
});

test('an ended conversation that fails to load', async ({ page, api, t, checkScreen }) => {
  const { student, instructor, admin } = await createChatPartners(api);
  const { schoolLink } = await api.get<AccountRead>(student, '/me');
  await createMessages(api, admin, student, ['Välkommen till oss!']);
  await createMessages(api, instructor, student, ['Grattis till körkortet!']);
  await api.post(student, `/school-links/${schoolLink?.id}/end`);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await getButton(page, `${t('chat.title')} (2)`).click();
  await checkScreen('chat-list-ended');

  await setNetworkMode('failing');
  await getItem(page, instructor.displayName).click();
  await checkScreen('chat-error');

  await setNetworkMode('slow');
  await getButton(page, t('common.retry')).click();
  await checkScreen('chat-loading', { isLoading: true });
});

test('chat without a school', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.createStudent());
  await getItem(page, t('chat.title')).click();
  await expect(getHeading(page, t('chat.noInstructors.title'))).toBeVisible();
  await checkScreen('chat-no-school');
});

test("the instructor's Messages tab", async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('instructor'));
  await openTab(page, t('common.tabs.Messages'));
  await checkScreen('chat-staff-list');

  await page.getByRole('searchbox').fill('lind');
  await expect(getItem(page, 'Arvid Lindgren')).toBeVisible();
  await checkScreen('chat-staff-search');

  await getItem(page, 'Alva Lindqvist').click();
  await expect(getMessages(page)).toHaveCount(5);
  await checkScreen('chat-staff-conversation');
});

test('an empty Messages tab', async ({ page, api, t, checkScreen }) => {
  await openApp(page, (await api.createSchool()).instructor);
  await openTab(page, t('common.tabs.Messages'));
  await expect(getHeading(page, t('chat.noConversations.title'))).toBeVisible();
  await checkScreen('chat-staff-empty');
});
