import type { Page } from '@playwright/test';
import type { i18n } from 'mobile-app/src/i18n';
import type { GameLevel } from 'mobile-app/src/models/games';
import type { ContentBundle, Game } from 'mobile-app/src/services/api/generated';

import { getButton, getItem, getText } from './app';
import { expect } from './test';
import { test as base } from './theory';

const CLOCK_STEP_MS = 400;

/** Plays the games. The shown sign or round is identified by its picture's path in the bundle. */
class GameDriver {
  constructor(
    private readonly page: Page,
    private readonly t: typeof i18n.t,
    private readonly course: ContentBundle,
  ) {}

  async openList() {
    await getButton(this.page, this.t('theory.shortcuts.Games')).click();
  }

  async openIntro(game: Game) {
    await getItem(this.page, this.t(`theory.games.${game}.title`)).click();
  }

  async startLevel(level: GameLevel) {
    await this.page.getByRole('radio', { name: this.t('games.level', { level }) }).click();
    await getButton(this.page, this.t('games.play', { level })).click();
  }

  async startGame(game: Game, level: GameLevel = 1) {
    await this.openList();
    await this.openIntro(game);
    await this.startLevel(level);
  }

  async leaveRound() {
    await getButton(this.page, this.t('games.nextRound'))
      .or(getButton(this.page, this.t('games.showResult')))
      .click();
  }

  async waitForSign() {
    await expect(this.page.getByRole('radio').first()).toBeEnabled();
    const picture = this.page.getByRole('img', { name: this.t('games.signs.picture') });
    const url = await picture.getAttribute('src');
    return this.course.signs.filter(({ imageRef }) => url?.includes(imageRef))[0];
  }

  async answerSign({ isCorrect }: { isCorrect: boolean }) {
    const sign = await this.waitForSign();
    const name = this.page.getByText(sign.name, { exact: true });
    const options = this.page
      .getByRole('radio')
      .filter(isCorrect ? { has: name } : { hasNot: name });
    await options.first().click();
    return sign;
  }

  async expireSignTimer() {
    await this.waitForSign();
    await this.page.clock.fastForward(60_000);
    await expect(getButton(this.page, this.t('games.result.playAgain'))).toBeVisible();
  }

  getRoadUser(label: string) {
    return getButton(this.page, new RegExp(` ${label}, `));
  }

  /** The moving sprite is drawn after its faded copy, in a layer that screen readers skip. */
  getMovingSprite(path: string) {
    return this.page.locator(`[aria-hidden="true"] img[src*="${path}"]`).last();
  }

  async waitForPriorityRound() {
    await expect(this.getRoadUser('A')).toBeEnabled();
    const urls = await this.page
      .locator('img:not([aria-hidden="true"] *)')
      .evaluateAll((images: HTMLImageElement[]) => images.map(({ src }) => src).join());
    return this.course.priorityRounds.filter(({ backgroundRef }) =>
      urls.includes(backgroundRef),
    )[0];
  }

  async tapRoadUsers(labels: string[]) {
    for (const label of labels) {
      // The touch surface above the markers takes the click.
      await this.getRoadUser(label).click({ force: true });
    }
  }

  async lowerSpeed(stepCount: number) {
    const name = this.t('common.decrease', { label: this.t('games.braking.speedLabel') });
    for (let index = 0; index < stepCount; index += 1) {
      await getButton(this.page, name).click();
    }
  }

  /** Leaves the page's clock paused, so that the reaction time does not depend on the machine. */
  async driveUntilHazard() {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(now + 5000);
    await getButton(this.page, this.t('games.braking.drive')).click();
    const warning = getText(this.page, this.t('games.braking.hazard'));
    while (!(await warning.isVisible())) {
      await this.page.clock.fastForward(CLOCK_STEP_MS);
    }
  }

  async brakeAfter(reactionMs: number) {
    await this.page.clock.fastForward(reactionMs);
    await getButton(this.page, this.t('games.braking.brake')).click();
    await this.page.clock.resume();
  }
}

/** Appends the path of each fetched picture to its blob URL, as a fragment. */
function addPathsToBlobUrls() {
  const urlByBlob = new WeakMap<object, string>();
  const readBlob = Response.prototype.blob;
  const createObjectUrl = URL.createObjectURL;
  Response.prototype.blob = async function () {
    const blob = await readBlob.call(this);
    urlByBlob.set(blob, this.url);
    return blob;
  };
  URL.createObjectURL = (blob) => `${createObjectUrl(blob)}#${urlByBlob.get(blob)}`;
}

export const test = base.extend<{ games: GameDriver }>({
  games: async ({ page, t, theory }, provide) => {
    await page.clock.install();
    await page.addInitScript(addPathsToBlobUrls);
    await provide(new GameDriver(page, t, theory.course));
  },
});
