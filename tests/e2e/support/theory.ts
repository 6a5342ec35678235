import type { Page } from '@playwright/test';
import type { i18n } from 'mobile-app/src/i18n';
import { splitIntoSections } from 'mobile-app/src/models/chapters';
import type {
  BlockRead,
  ChapterRead,
  ContentBundle,
  ExerciseRead,
  TapArea,
} from 'mobile-app/src/services/api/generated';

import type { Api } from './api';
import { getButton, getItem, getSheet, openApp, openTab } from './app';
import { test as base } from './test';

function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) {
    throw new Error(`The course has no ${description}.`);
  }
  return value;
}

/** Drives the Theory tab. Content is looked up in the bundle, so that editing the course breaks no test. */
class TheoryDriver {
  constructor(
    private readonly page: Page,
    private readonly api: Api,
    private readonly t: typeof i18n.t,
    readonly course: ContentBundle,
  ) {}

  get paidChapter() {
    return requireValue(
      this.course.chapters.find(({ isFree }) => !isFree),
      'paid chapter',
    );
  }

  get freeChapter() {
    return requireValue(
      this.course.chapters.find(({ isFree }) => isFree),
      'free chapter',
    );
  }

  async openAsNewStudent({ hasGrant } = { hasGrant: true }) {
    const student = await this.api.createStudent({ hasGrant });
    await openApp(this.page, student);
    await openTab(this.page, this.t('common.tabs.Theory'));
    return student;
  }

  async openChapter(chapter: ChapterRead) {
    await getItem(this.page, `${chapter.title}, `).first().click();
  }

  async openSection(sectionIndex: number) {
    await getButton(this.page, this.t('theory.reader.contents')).click();
    await getButton(getSheet(this.page), new RegExp(`^${sectionIndex + 1} `)).click();
  }

  async finishChapter(chapter: ChapterRead) {
    await this.openChapter(chapter);
    await this.openSection(splitIntoSections(chapter).length - 1);
    await getButton(this.page, this.t('theory.reader.finish')).click();
  }

  /** A tablet's chapter pane has no back button. */
  async returnToChapterList() {
    const backButton = getButton(this.page, this.t('common.back'));
    if (await backButton.isVisible()) {
      await backButton.click();
    }
  }

  /** Opens the first section whose only block of `type` is accepted by `isMatch`. */
  async openBlock<Type extends BlockRead['type']>(
    type: Type,
    isMatch: (block: BlockRead & { type: Type }) => boolean = () => true,
  ) {
    for (const chapter of this.course.chapters) {
      for (const [sectionIndex, { blocks }] of splitIntoSections(chapter).entries()) {
        const [block, otherBlock] = blocks.filter(
          (candidate): candidate is BlockRead & { type: Type } => candidate.type === type,
        );
        if (block && !otherBlock && isMatch(block)) {
          await this.openChapter(chapter);
          await this.openSection(sectionIndex);
          return block;
        }
      }
    }
    throw new Error(`The course has no matching ${type} block.`);
  }

  async openExercise<Kind extends ExerciseRead['kind']>(kind: Kind) {
    const findExercise = (exerciseId: string) =>
      this.course.exercises.find(
        (exercise): exercise is ExerciseRead & { kind: Kind } =>
          exercise.id === exerciseId && exercise.kind === kind,
      );
    const block = await this.openBlock('exerciseRef', ({ exerciseId }) =>
      Boolean(findExercise(exerciseId)),
    );
    return requireValue(findExercise(block.exerciseId), `${kind} exercise`);
  }

  async openFilm() {
    const { filmId } = await this.openBlock('videoRef');
    return requireValue(
      this.course.films.find(({ id }) => id === filmId),
      `film ${filmId}`,
    );
  }

  /** `markedAreas` are those that have a marker, in the exercise's order. */
  async tapArea(markedAreas: TapArea[], areaId: string) {
    const positions = Object.values(this.t('exercises.positions', { returnObjects: true })).flatMap(
      Object.values,
    );
    const markers = getButton(this.page, new RegExp(`, (${positions.join('|')})$`));
    // The touch surface above the markers takes the click.
    await markers.nth(markedAreas.findIndex(({ id }) => id === areaId)).click({ force: true });
  }
}

export const test = base.extend<{ theory: TheoryDriver }>({
  theory: async ({ page, api, t, locale }, provide) => {
    const course = await api.get<ContentBundle>(
      await api.getSeededLogin('student'),
      `/content/bundle?category=car&locale=${locale?.slice(0, 2)}`,
    );
    await provide(new TheoryDriver(page, api, t, course));
  },
});

/** Gives the browser voices whose utterances never end. Call it before the app opens. */
export async function installEndlessVoices(page: Page) {
  await page.addInitScript(() => {
    Object.assign(speechSynthesis, {
      getVoices: () => [{ lang: 'en-GB' }, { lang: 'sv-SE' }],
      speak: () => undefined,
    });
  });
}
