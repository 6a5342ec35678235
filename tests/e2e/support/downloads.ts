import { expect, type Page } from '@playwright/test';
import type { i18n } from 'mobile-app/src/i18n';
import type { ContentBundle } from 'mobile-app/src/services/api/generated';

import { API_URL } from './addresses';
import { getHeading } from './app';

/** `openApp` pauses background downloads. */
export async function resumeMediaDownloads(page: Page) {
  await page.evaluate(() => localStorage.removeItem('mediaDownloads'));
}

/** Serves a part of `course`, so that a complete download takes seconds. */
export async function serveSmallCourse(page: Page, course: ContentBundle) {
  const smallCourse = {
    ...course,
    chapters: course.chapters.map((chapter) =>
      chapter.isFree ? chapter : { ...chapter, blocks: [] },
    ),
    questions: course.questions.filter(({ isFree, imageRef }) => isFree && imageRef).slice(0, 10),
    exercises: course.exercises.filter(({ isFree }) => isFree),
    films: course.films.slice(0, 4),
    signs: course.signs.slice(0, 3),
    priorityRounds: [],
  };
  await page.route(`${API_URL}/content/bundle?*`, (route) => route.fulfill({ json: smallCourse }));
  return smallCourse;
}

export async function expectDownloadStatus(page: Page, t: typeof i18n.t, status: string) {
  await expect(getHeading(page, t(`downloads.statuses.${status}.title`))).toBeVisible({
    timeout: 60_000,
  });
}

export function countLoadedImages(page: Page) {
  return page
    .locator('img:not([aria-hidden="true"] *)')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter(({ naturalWidth }) => naturalWidth > 0).length,
    );
}

/** The paths in `browserFileStorage`. */
export function listStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const request = openRequest.result
            .transaction('keyval')
            .objectStore('keyval')
            .getAllKeys();
          request.onsuccess = () => resolve(request.result.map(String));
        };
      }),
  );
}

export async function setAvailableBytes(page: Page, quota: number) {
  await page.evaluate(
    (estimate) => {
      navigator.storage.estimate = async () => estimate;
    },
    { quota, usage: 0 },
  );
}
