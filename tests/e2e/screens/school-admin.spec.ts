import {
  closeSheet,
  getButton,
  getField,
  getItem,
  getSheet,
  openApp,
  openTab,
} from '../support/app';
import { createBookedLesson } from '../support/lessons';
import { createEmailAddress, createLinkRequest, readInvitationCode } from '../support/staff';
import { expect, test } from '../support/test';

test('School tab, contact details and the school’s schedule', async ({
  page,
  api,
  t,
  checkScreen,
}) => {
  await openApp(page, await api.getSeededLogin('admin'));
  await openTab(page, t('common.tabs.School'));
  await checkScreen('admin-school');

  await getButton(page, t('common.edit')).click();
  await checkScreen('admin-contact-details');

  await getButton(page, t('common.back')).click();
  await getItem(page, t('admin.schedule')).click();
  await checkScreen('admin-schedule');
});

test('link screens', async ({ page, api, t, checkScreen }) => {
  const { admin } = await createLinkRequest(api);
  await openApp(page, admin);
  await getItem(page, t('admin.links.requests')).click();
  await checkScreen('admin-links');

  await getButton(page, t('admin.links.reject.action')).click();
  await checkScreen('admin-link-rejection');

  await getButton(getSheet(page), t('admin.links.reject.action')).click();
  await expect(getButton(page, t('students.showAll'))).toBeVisible();
  await checkScreen('admin-links-empty');
});

test('access code list', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('admin'));
  await openTab(page, t('common.tabs.School'));
  await getItem(page, t('admin.codes.title')).click();
  await checkScreen('admin-codes');

  await page.getByRole('radio', { name: t('admin.codes.statuses.redeemed') }).click();
  await getItem(page, t('admin.codes.statuses.redeemed')).last().click();
  await checkScreen('admin-code-redeemed');
});

test('access code batch', async ({ page, api, t, checkScreen }) => {
  await openApp(page, (await api.createSchool()).admin);
  await openTab(page, t('common.tabs.School'));
  await getItem(page, t('admin.codes.title')).click();
  await checkScreen('admin-codes-empty');

  await getButton(page, t('admin.codes.generate')).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await getField(page, t('admin.codes.buyerNote')).fill('Dragonskolan, klass 3B');
  await checkScreen('admin-codes-form');

  await getButton(page, t('admin.codes.submit', { count: 5 })).click();
  await expect(getButton(page, t('admin.codes.share', { count: 5 }))).toBeVisible();
  await checkScreen('admin-code-batch');

  await getItem(page, 'Dragonskolan').first().click();
  await checkScreen('admin-code-unused');

  await getButton(page, t('admin.codes.revoke')).click();
  await checkScreen('admin-code-revocation');
});

test('staff screens', async ({ page, api, t, checkScreen }) => {
  const { admin, instructor } = await createBookedLesson(api);
  const email = createEmailAddress();
  await api.post(admin, '/invitations', { email });
  await openApp(page, admin);
  await openTab(page, t('common.tabs.School'));
  await getItem(page, t('admin.staff.count', { count: 2 })).click();
  await checkScreen('admin-staff');

  await getItem(page, instructor.displayName).click();
  await checkScreen('admin-staff-member');

  await getButton(page, t('admin.staff.removal.action')).click();
  await expect(getSheet(page)).toContainText(t('admin.staff.removal.lessonCount', { count: 1 }));
  await checkScreen('admin-staff-removal');

  await getButton(page, t('common.notNow')).click();
  await getItem(page, email).click();
  await checkScreen('admin-invitation');

  await closeSheet(page, t('common.close'));
  await getButton(page, t('admin.invitations.invite')).click();
  await checkScreen('admin-invitation-form');
});

test('invitation screens', async ({ page, api, t, checkScreen }) => {
  const email = createEmailAddress();
  await api.post((await api.createSchool()).admin, '/invitations', { email });
  await openApp(page);
  await getButton(page, t('invitation.link')).click();
  await getField(page, t('invitation.code')).fill(await readInvitationCode(api, email));
  await checkScreen('invitation-code');

  await getButton(page, t('common.continue')).click();
  await expect(getButton(page, t('invitation.accept'))).toBeVisible();
  await checkScreen('invitation-acceptance');
});
