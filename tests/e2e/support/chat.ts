import type { Page } from '@playwright/test';

import type { Api, Login } from './api';

export async function createChatPartners(api: Api, studentName?: string) {
  const { school, admin, instructor } = await api.createSchool();
  const student = await api.createStudent({ schoolId: school.id, displayName: studentName });
  return { student, instructor, admin };
}

export function createMessages(api: Api, sender: Login, partner: Login, texts: string[]) {
  return api.post(sender, '/fixtures/messages', { partnerId: partner.id, texts });
}

/** The list is inverted, so the newest message is the first in the document. */
export function getMessages(page: Page) {
  return page.getByRole('article');
}
