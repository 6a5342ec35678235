import { createChapter } from './studyFactories';
import type { ChapterRead, SignRead, TextBlock } from '../src/services/api/generated';

export function createTextBlock(texts: string[], fields: Partial<TextBlock> = {}): TextBlock {
  return {
    type: 'text',
    style: 'body',
    heading: null,
    paragraphs: texts.map((text) => ({ text, isBullet: false })),
    imageRef: null,
    caption: null,
    audioRef: null,
    source: null,
    ...fields,
  };
}

export function createFullChapter(fields: Partial<ChapterRead> = {}): ChapterRead {
  return { ...createChapter(), blocks: [createTextBlock(['Give way.'])], ...fields };
}

export function createSign(code: string, fields: Partial<SignRead> = {}): SignRead {
  return {
    id: code,
    code,
    group: 'warning',
    name: 'Annan fara',
    meaning: 'Sänk farten.',
    imageRef: '/media/course/a.svg',
    audioRef: null,
    ...fields,
  };
}
