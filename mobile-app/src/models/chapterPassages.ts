import type { ChapterSection } from './chapters';
import { joinSentences, type Passage } from './narration';
import type { BlockRead, TextBlock } from '../services/api/generated';

/** A number is the index of a paragraph, or of a step in an image series. */
export type BlockPart = 'heading' | number | 'caption' | 'wholeBlock';

interface BlockPassage extends Passage {
  part: BlockPart;
}

export interface ChapterPassage extends BlockPassage {
  sectionIndex: number;
  /** The block's index within its section. */
  blockIndex: number;
}

function listTextPassages({ heading, paragraphs, caption, audioRef }: TextBlock): BlockPassage[] {
  const parts: BlockPassage[] = [
    { part: 'heading', text: heading ?? '' },
    ...paragraphs.map(({ text }, part) => ({ part, text })),
    { part: 'caption', text: caption ?? '' },
  ];
  // A recording has no paragraph boundaries.
  if (audioRef) {
    return [{ part: 'wholeBlock', text: joinSentences(parts.map(({ text }) => text)), audioRef }];
  }
  return parts.filter(({ text }) => text !== '');
}

/** Films and exercises have audio controls of their own. */
function listBlockPassages(block: BlockRead): BlockPassage[] {
  switch (block.type) {
    case 'text':
      return listTextPassages(block);
    case 'imageSeries':
      return [
        { part: 'heading', text: block.title },
        ...block.steps.map(({ caption }, part) => ({ part, text: caption })),
      ];
    default:
      return [];
  }
}

export function listChapterPassages(sections: readonly ChapterSection[]): ChapterPassage[] {
  return sections.flatMap(({ blocks }, sectionIndex) =>
    blocks.flatMap((block, blockIndex) =>
      listBlockPassages(block).map((passage) => ({ ...passage, sectionIndex, blockIndex })),
    ),
  );
}
