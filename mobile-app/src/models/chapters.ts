import { groupBy } from './groupBy';
import type { BlockRead, ChapterRead, SubjectArea } from '../services/api/generated';

export interface ChapterSection {
  title: string;
  blocks: BlockRead[];
}

/** The heading of a tip or a warning titles only that block. */
function getSectionHeading(block: BlockRead): string | null {
  const isSectionStyle =
    block.type === 'text' && (block.style === 'body' || block.style === 'summary');
  return isSectionStyle ? block.heading : null;
}

/** Blocks before the first heading form a section with the chapter's title. */
export function splitIntoSections({ title, blocks }: ChapterRead): ChapterSection[] {
  const sections: ChapterSection[] = [];
  for (const block of blocks) {
    const heading = getSectionHeading(block);
    const currentSection = sections.at(-1);
    if (currentSection && !heading) {
      currentSection.blocks.push(block);
    } else {
      sections.push({ title: heading || title, blocks: [block] });
    }
  }
  return sections;
}

export function clampSectionIndex(chapter: ChapterRead, sectionIndex: number): number {
  return Math.max(0, Math.min(sectionIndex, splitIntoSections(chapter).length - 1));
}

export function groupChapters(chapters: readonly ChapterRead[]): [SubjectArea, ChapterRead[]][] {
  return [...groupBy(chapters, (chapter) => chapter.subjectArea)];
}

/** The order of the chapter list: by subject area, then by position in the course. */
export function sortChapters(chapters: readonly ChapterRead[]): ChapterRead[] {
  return groupChapters(chapters).flatMap(([, areaChapters]) => areaChapters);
}
