import type { Page } from '@playwright/test';

import type { Login } from './support/api';
import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
  openTab,
} from './support/app';
import {
  createForumUser,
  openThread,
  postReply,
  postThread,
  reportPost,
} from './support/community';
import { interceptNetwork } from './support/network';
import { attachPhoto } from './support/photos';
import { expect, test } from './support/test';

async function openForum(page: Page, login: Login) {
  await openApp(page, login);
  await openTab(page, 'Community');
}

async function sendReply(page: Page, text: string) {
  await getField(page, 'Write a reply').fill(text);
  await getButton(page, 'Send reply').click();
}

test('acceptance 12: three reports hide a post from the thread', async ({ page, api }) => {
  const [reader, spammer] = [await createForumUser(api), await createForumUser(api)];
  const thread = await postThread(api, reader);
  await reportPost(api, await postReply(api, spammer, thread, 'Cheap helmets here'), 2);
  await openForum(page, reader);
  await openThread(page, thread);
  await expect(getText(page, 'Cheap helmets here')).toBeVisible();

  await getButton(page, `Report or block ${spammer.username}`).click();
  await getItem(getSheet(page), 'Report post').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();

  await expect(getText(page, 'No replies yet')).toBeVisible();
  await expect(page.getByText('Cheap helmets here')).toHaveCount(0);
});

test('markup in a post shows as typed', async ({ page, api }) => {
  const markup = '<b>Hi</b> &amp; **you** {{name}} $t(common.back)';
  await openForum(page, await createForumUser(api));

  await getButton(page, 'New thread').click();
  await getField(page, 'Title').fill(`Title ${markup}`);
  await getField(page, 'Your post').fill(`Body ${markup}`);
  await getButton(page, 'Post').click();
  await sendReply(page, `Reply ${markup}`);

  await expect(getHeading(page, '1 reply')).toBeVisible();
  for (const prefix of ['Title', 'Body', 'Reply']) {
    await expect(getText(page, `${prefix} ${markup}`)).toBeVisible();
  }
});

test('another user sees the photo of a new thread', async ({ page, api, openOtherDevice }) => {
  const author = await createForumUser(api);
  const title = `Sign seen by ${author.username}`;
  await openForum(page, author);

  await getButton(page, 'New thread').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Your post').fill('What does this one mean?');
  await attachPhoto(getButton(page, 'Attach a photo'));
  await getButton(page, 'Post').click();
  await expect(getHeading(page, title)).toBeVisible();

  const readerPage = await openOtherDevice(await createForumUser(api));
  await openTab(readerPage, 'Community');
  await openThread(readerPage, { title });
  const image = getButton(readerPage, `Photo from ${author.username}`).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('an instructor replies from the Messages tab', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  const thread = await postThread(api, await createForumUser(api));
  await openApp(page, instructor);
  await openTab(page, 'Messages');
  await openTab(page, 'Forum');
  await page.getByRole('radio', { name: 'Moped' }).click();
  await openThread(page, thread);

  await sendReply(page, 'Snug, but it must not hurt.');

  await expect(getHeading(page, '1 reply')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getItem(page, thread.title)).toContainText('Instructor replied');
});

test('the notification of a reply opens its thread', async ({ page, api }) => {
  const [author, replier] = [await createForumUser(api), await createForumUser(api)];
  await postReply(api, replier, await postThread(api, author), 'Try it on in the shop.');
  await openApp(page, author);

  await getItem(page, 'Notifications').click();
  await getItem(page, `${replier.username} replied`).click();

  await expect(getText(page, 'Try it on in the shop.')).toBeVisible();
});

test('a reply to a thread of several pages scrolls into view', async ({ page, api }) => {
  const author = await createForumUser(api);
  const thread = await postThread(api, author);
  for (let number = 1; number <= 55; number++) {
    await postReply(api, author, thread, `Reply ${number}`);
  }
  await openForum(page, author);
  await openThread(page, thread);

  await sendReply(page, 'The last word');

  await expect(getField(page, 'Write a reply')).toBeEmpty();
  await expect(getText(page, 'The last word')).toBeInViewport();
});

test('a reply that could not be sent is kept after leaving the thread', async ({ page, api }) => {
  const setNetworkMode = await interceptNetwork(page);
  const author = await createForumUser(api);
  const thread = await postThread(api, author);
  await openForum(page, author);
  await openThread(page, thread);
  await expect(getText(page, 'Replies show up here')).toBeVisible();
  await setNetworkMode('offline');

  await sendReply(page, 'Anyone?');
  await expectBanner(page, 'Check your network');
  await setNetworkMode('online');
  await getButton(page, 'Back').click();
  await getItem(page, thread.title).click();

  await expect(getField(page, 'Write a reply')).toHaveValue('Anyone?');
});

test('a deleted thread leaves the list', async ({ page, api }) => {
  const author = await createForumUser(api);
  const thread = await postThread(api, author);
  await openForum(page, author);
  await openThread(page, thread);

  await getButton(page, 'Delete your post').click();
  await getButton(getSheet(page), 'Delete').click();

  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('blocking an author hides their thread', async ({ page, api }) => {
  const author = await createForumUser(api);
  const thread = await postThread(api, author);
  await openForum(page, await createForumUser(api));
  await openThread(page, thread);

  await getButton(page, `Report or block ${author.username}`).click();
  await getItem(getSheet(page), `Block ${author.username}`).click();
  await getButton(getSheet(page), 'Block').click();

  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('a user is unblocked from the profile', async ({ page, api }) => {
  const [blocker, blocked] = [await api.createStudent(), await api.createStudent()];
  await api.send(blocker, 'PUT', `/blocks/${blocked.id}`);
  await openApp(page, blocker);
  await openTab(page, 'Profile');

  await getItem(page, 'Blocked users').click();
  await getButton(page, `Unblock ${blocked.username}`).click();

  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
});
