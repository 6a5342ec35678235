import { GameLinkCard } from './GameLinkCard';
import { ImageSeriesCard } from './ImageSeriesCard';
import { NarrationHighlight } from './NarrationHighlight';
import { TextBlockView } from './TextBlockView';
import { useCourseQuery } from '../../context/CourseContext';
import type { BlockPart } from '../../models/chapterPassages';
import type { BlockRead } from '../../services/api/generated';
import { ExerciseCard } from '../exercises/ExerciseCard';
import { FilmCard } from '../films/FilmCard';

interface BlockViewProps {
  block: BlockRead;
  /** The part of `block` that is being read aloud. */
  activePart: BlockPart | undefined;
}

export function BlockView({ block, activePart }: BlockViewProps) {
  const course = useCourseQuery().data;

  switch (block.type) {
    case 'text':
      return <TextBlockView block={block} activePart={activePart} />;
    case 'imageSeries':
      return (
        <NarrationHighlight isActive={activePart !== undefined}>
          <ImageSeriesCard
            block={block}
            narratedStepIndex={typeof activePart === 'number' ? activePart : undefined}
          />
        </NarrationHighlight>
      );
    case 'videoRef': {
      const film = course?.films.find(({ id }) => id === block.filmId);
      return film && <FilmCard key={film.id} film={film} />;
    }
    case 'exerciseRef': {
      const exercise = course?.exercises.find(({ id }) => id === block.exerciseId);
      return exercise && <ExerciseCard key={exercise.id} exercise={exercise} />;
    }
    case 'gameRef':
      return <GameLinkCard game={block.game} />;
  }
}
