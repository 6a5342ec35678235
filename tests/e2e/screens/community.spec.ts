import {
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
  openTab,
} from '../support/app';
import { createForumUser, inviteToBattle, postThread, reportPost } from '../support/community';
import { interceptNetwork } from '../support/network';
import { expect, test } from '../support/test';

test('forum screens', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await openTab(page, t('common.tabs.Community'));
  await checkScreen('forum');

  await getButton(page, t('forum.newThread.title')).click();
  await checkScreen('forum-new-thread');
  await getButton(page, t('forum.newThread.submit')).click();
  await checkScreen('forum-new-thread-invalid');
  await getButton(page, t('common.close')).click();

  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, t('forum.noMatches.title'))).toBeVisible();
  await checkScreen('forum-no-matches');
  await getButton(page, t('common.clear')).click();

  await getItem(page, 'Hur blinkar ni i rondeller?').click();
  await checkScreen('forum-thread');

  await getButton(page, t('forum.delete.action')).click();
  await checkScreen('forum-delete');
  await getButton(getSheet(page), t('common.notNow')).click();

  const actionsButton = getButton(page, t('forum.actions.open', { name: 'noah.ek' }));
  await actionsButton.click();
  await checkScreen('forum-actions');
  await getItem(getSheet(page), t('blocking.block', { name: 'noah.ek' })).click();
  await checkScreen('forum-block');
  await getButton(getSheet(page), t('common.notNow')).click();

  await actionsButton.click();
  await getItem(getSheet(page), t('forum.report.action')).click();
  await page.getByRole('radio', { name: t('forum.report.reasons.abuse') }).click();
  await checkScreen('forum-report');
});

test('a thread with a photo', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('instructor'));
  await openTab(page, t('common.tabs.Messages'));
  await openTab(page, t('forum.title'));
  await checkScreen('forum-staff');

  await getItem(page, 'Vem kör först här?').click();
  await checkScreen('forum-thread-photo');
});

test('hidden threads', async ({ page, api, t, checkScreen }) => {
  const author = await createForumUser(api);
  const ownThread = await postThread(api, author);
  await reportPost(api, ownThread, 3);
  await openApp(page, author);
  await getItem(page, t('notifications.title')).click();
  const notification = getItem(page, t('notifications.kinds.post_hidden.title'));
  await notification.click();
  await checkScreen('forum-thread-hidden');

  await getButton(page, t('common.back')).click();
  await api.send(author, 'DELETE', `/posts/${ownThread.id}`);
  await notification.click();
  await expect(getHeading(page, t('forum.thread.unavailableTitle'))).toBeVisible();
  await checkScreen('forum-thread-unavailable');
});

test('blocked users', async ({ page, api, t, checkScreen }) => {
  const [blocker, blocked] = [await api.createStudent(), await api.createStudent()];
  await api.send(blocker, 'PUT', `/blocks/${blocked.id}`);
  await openApp(page, blocker);
  await openTab(page, t('common.tabs.Profile'));
  await getItem(page, t('blocking.title')).click();
  await checkScreen('blocked-users');

  await getButton(page, t('blocking.unblockUser', { name: blocked.username })).click();
  await expect(getHeading(page, t('blocking.empty.title'))).toBeVisible();
  await checkScreen('blocked-users-empty');
});

test('battles in every state', async ({ page, api, t, checkScreen, viewport }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await openTab(page, t('common.tabs.Community'));
  await openTab(page, t('battles.title'));
  await checkScreen('battles');

  await getButton(page, t('battles.invitation.title')).click();
  await checkScreen('battle-challenge');
  await getField(page, t('battles.invitation.username')).fill('nobody');
  await getButton(page, t('battles.invitation.submit')).click();
  await expect(getText(page, t('errors.reasons.opponent_not_found'))).toBeVisible();
  await checkScreen('battle-challenge-refused');
  await getButton(page, t('common.back')).click();

  for (const [state, rivalUsername] of [
    ['playable', 'noah.ek'],
    ['invitation', 'hugo.nilsson'],
    ['awaitingResult', 'ebba.karlsson'],
    ['lostByScore', 'wilma.aberg'],
    ['wonByTime', 'liam.forsberg'],
  ] as const) {
    await getItem(page, rivalUsername).last().click();
    await expect(getHeading(page, t(`battles.states.${state}.title`))).toBeVisible();
    await checkScreen(`battle-${state}`);
    if (viewport.width < 768) {
      await getButton(page, t('common.back')).click();
    }
  }
  await checkScreen('battles-finished');

  await getItem(page, 'liam.forsberg').first().click();
  await getItem(page, t('tests.question.number', { number: 2 })).click();
  await getButton(page, t('tests.report.open')).scrollIntoViewIfNeeded();
  await checkScreen('battle-answer');
});

test('a battle round', async ({ page, api, t, checkScreen }) => {
  const challenger = await api.createStudent();
  await inviteToBattle(api, challenger, await api.createStudent());
  await openApp(page, challenger);
  await openTab(page, t('common.tabs.Community'));
  await openTab(page, t('battles.title'));
  await getButton(page, t('battles.play')).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.getByRole('radio').nth(1).click();
  await checkScreen('battle-round');

  await getButton(page, t('common.close')).click();
  await checkScreen('battle-round-leave');
});

test('empty, loading, error and offline states', async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, await api.createStudent());
  await openTab(page, t('common.tabs.Community'));
  await openTab(page, t('battles.title'));
  await expect(getHeading(page, t('battles.empty.title'))).toBeVisible();
  await checkScreen('battles-empty');
  await openTab(page, t('forum.title'));

  await setNetworkMode('offline');
  await expect(getText(page, t('common.noConnection'))).toBeVisible();
  await checkScreen('forum-offline');

  await setNetworkMode('failing');
  await page.getByRole('radio', { name: t('common.categories.truck') }).click();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await checkScreen('forum-error');

  await setNetworkMode('slow');
  await page.getByRole('radio', { name: t('common.categories.motorcycle') }).click();
  await checkScreen('forum-loading', { isLoading: true });
});
