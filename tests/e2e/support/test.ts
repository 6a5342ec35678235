import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { i18n } from 'mobile-app/src/i18n';

import { Api, type Login } from './api';
import { openApp } from './app';
import {
  findActionsBelowFold,
  findBrokenWords,
  findSeriousViolations,
  findSmallTouchTargets,
} from './screenChecks';

export { expect };

export interface TestOptions {
  screenshotDirectory: string | null;
}

interface Fixtures {
  api: Api;
  /** The app's translations in the browser's language. */
  t: typeof i18n.t;
  /** Opens the app in a second browser, as on another phone. */
  openOtherDevice: (login?: Login) => Promise<Page>;
  /** Checks the current screen's accessibility and layout, and saves it for `npm run screenshots`. */
  checkScreen: (name: string, options?: { isLoading: boolean }) => Promise<void>;
  /** Fails every test on console errors and on requests to other hosts. */
  pageProblems: string[];
}

/** The browser itself logs these for refusals and lost connections, which tests cause on purpose. */
const NETWORK_MESSAGE =
  /^(Failed to load resource|WebSocket (connection to|is already in CLOSING))/;

function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text())) {
      problems.push(message.text());
    }
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
}

export const test = base.extend<Fixtures & TestOptions>({
  screenshotDirectory: [null, { option: true }],

  api: ({ request }, provide) => provide(new Api(request)),

  t: ({ locale }, provide) => provide(i18n.getFixedT(locale?.startsWith('sv') ? 'sv' : 'en')),

  pageProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      collectProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  openOtherDevice: async ({ browser, pageProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectProblems(context, pageProblems);
      const page = await context.newPage();
      await openApp(page, login);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  checkScreen: ({ page, t, screenshotDirectory }, provide) =>
    provide(async (name, options) => {
      if (!options?.isLoading) {
        await expect(
          page.getByRole('progressbar', { name: t('common.loading'), exact: true }),
        ).toHaveCount(0);
      }
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(
            (animation) =>
              animation.playState !== 'running' ||
              animation.effect?.getTiming().iterations === Infinity,
          ),
      );
      expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
      expect.soft(await findSmallTouchTargets(page), `touch targets on ${name}`).toEqual([]);
      expect.soft(await findBrokenWords(page), `broken words on ${name}`).toEqual([]);
      expect
        .soft(await findActionsBelowFold(page, t('common.retry')), `below the fold on ${name}`)
        .toEqual([]);
      if (screenshotDirectory) {
        await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
      }
    }),
});
