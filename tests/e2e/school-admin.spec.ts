import { submitInvitationCode } from './support/account';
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
import { createSchoolWithStudent } from './support/lessons';
import {
  createAccessCodes,
  createEmailAddress,
  createLinkRequest,
  openSchoolSection,
  readInvitationCode,
} from './support/staff';
import { expect, test } from './support/test';

test('approving a link adds the student to the school', async ({ page, api }) => {
  const { admin, student } = await createLinkRequest(api);
  await openSchoolSection(page, admin, 'Student requests');

  await getButton(page, 'Approve').click();
  await getButton(page, 'All students').click();

  await expect(getItem(page, student.displayName)).toBeVisible();
});

test('declining a link leaves the student without a school', async ({ page, api }) => {
  const { admin, student } = await createLinkRequest(api);
  await openSchoolSection(page, admin, 'Student requests');

  await getButton(page, 'Decline').click();
  await getButton(getSheet(page), 'Decline').click();

  await expect(getHeading(page, 'No requests')).toBeVisible();
  expect(await api.get(student, '/me')).toMatchObject({ schoolLink: null });
});

test('ending a link removes the student from the list', async ({ page, api }) => {
  const { admin, student } = await createSchoolWithStudent(api);
  await openApp(page, admin);
  await openTab(page, 'Students');

  await getItem(page, student.displayName).click();
  await getButton(page, 'End enrolment').click();
  await getButton(getSheet(page), 'End enrolment').click();

  await expect(getHeading(page, 'No students yet')).toBeVisible();
});

test('the admin sees who redeemed a generated code', async ({ page, api, openOtherDevice }) => {
  const { admin, student } = await createSchoolWithStudent(api);
  await openSchoolSection(page, admin, 'Generate codes');
  await getField(page, 'Buyer note (optional)').fill('Receipt 1042');
  await getButton(page, 'Generate 1 code').click();
  const code = await getText(page, /^\w{5}-\w{5}$/).innerText();

  const studentPage = await openOtherDevice(student);
  await getItem(studentPage, 'Free trial').click();
  await getField(studentPage, 'Access code').fill(code);
  await getButton(studentPage, 'Unlock').click();
  await expect(getButton(studentPage, 'Continue')).toBeVisible();

  await getButton(page, 'Back').click();
  await getItem(page, 'Access codes').click();
  await expect(getItem(page, 'Receipt 1042')).toContainText(student.displayName);
});

test('sharing a batch leaves out its revoked code', async ({ page, api }) => {
  const { admin } = await api.createSchool();
  await createAccessCodes(api, admin, 2);
  await openSchoolSection(page, admin, 'Access codes');
  const expectedCode = await getText(page, /^\w{5}-\w{5}$/)
    .nth(1)
    .innerText();
  await getItem(page, 'Class 9B').first().click();
  await getButton(page, 'Revoke code').click();
  await getButton(page, 'Revoke').click();

  await getItem(page, expectedCode).click();
  await getButton(page, 'Show the whole batch').click();
  await getButton(page, 'Share the code').click();

  await expectBanner(page, `: ${expectedCode} Car`);
});

test('an invited instructor joins with the e-mailed code', async ({
  page,
  api,
  openOtherDevice,
}) => {
  const { admin } = await api.createSchool();
  const email = createEmailAddress();
  await openSchoolSection(page, admin, 'Instructors');
  await getButton(page, 'Invite an instructor').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invitation').click();
  await expect(getItem(page, email)).toBeVisible();

  const inviteePage = await openOtherDevice();
  await submitInvitationCode(inviteePage, await readInvitationCode(api, email));
  await getField(inviteePage, 'Full name').fill('Lina Holm');
  await getField(inviteePage, 'Username').fill(email.slice(0, 8));
  await getField(inviteePage, 'Password').fill('a long password');
  await getButton(inviteePage, 'Accept invitation').click();

  await expect(getHeading(inviteePage, 'Today')).toBeVisible();
  expect(await api.get(admin, '/staff')).toMatchObject({
    items: expect.arrayContaining([expect.objectContaining({ email, role: 'instructor' })]),
  });
});

test('an existing account accepts an invitation with its password', async ({ page, api }) => {
  const { admin } = await api.createSchool();
  const { email, password } = await api.createStudent();
  await api.post(admin, '/invitations', { email, role: 'schoolAdmin' });
  await openApp(page);

  await submitInvitationCode(page, await readInvitationCode(api, email));
  await getField(page, 'Current password').fill(password);
  await getButton(page, 'Accept invitation').click();

  await expect(page.getByRole('tab', { name: 'School' })).toBeVisible();
});

test('a revoked invitation’s code is refused', async ({ page, api, openOtherDevice }) => {
  const { admin } = await api.createSchool();
  const email = createEmailAddress();
  await api.post(admin, '/invitations', { email });
  await openSchoolSection(page, admin, 'Instructors');

  await getItem(page, email).click();
  await getButton(page, 'Revoke invitation').click();
  await getButton(page, 'Revoke').click();
  const inviteePage = await openOtherDevice();
  await submitInvitationCode(inviteePage, await readInvitationCode(api, email));

  await expect(
    getText(inviteePage, 'The invitation code is wrong, used or too old.'),
  ).toBeVisible();
});

test('a removed instructor is signed out at once', async ({ page, api, openOtherDevice }) => {
  const { admin, instructor } = await api.createSchool();
  const instructorPage = await openOtherDevice(instructor);
  await expect(getHeading(instructorPage, 'Today')).toBeVisible();
  await openSchoolSection(page, admin, 'Instructors');

  await getItem(page, instructor.displayName).click();
  await getButton(page, 'Remove from the school').click();
  await getButton(page, 'Remove').click();

  await expect(getHeading(instructorPage, 'Welcome back')).toBeVisible({ timeout: 5000 });
});

test('students get the phone number that the admin saves', async ({ page, api }) => {
  const { school, admin, student } = await createSchoolWithStudent(api);
  await openSchoolSection(page, admin, 'Edit');

  await getField(page, 'Phone').fill('090-12 34 56');
  await getButton(page, 'Save').click();

  await expect(getText(page, '090-12 34 56')).toBeVisible();
  expect(await api.get(student, `/schools/${school.id}`)).toMatchObject({ phone: '090-12 34 56' });
});
