import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FilmCard } from './FilmCard';
import { FilmItem } from './FilmItem';
import { splitIntoSections } from '../../models/chapters';
import type { ChapterFilm } from '../../models/films';
import { SignPicture } from '../signs/SignPicture';
import { ReaderText } from '../theory/ReaderText';
import { RemovedContent } from '../theory/RemovedContent';
import { Card, ListCard, ListItem, ScrollContent, Section } from '../ui';

interface FilmDetailsProps {
  chapterFilms: readonly ChapterFilm[];
  filmId: string;
  onOpenFilm: (filmId: string) => void;
}

export function FilmDetails({ chapterFilms, filmId, onOpenFilm }: FilmDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filmIndex = chapterFilms.findIndex(({ film }) => film.id === filmId);
  const current = chapterFilms[filmIndex];
  const next = chapterFilms[filmIndex + 1];

  if (!current) {
    return <RemovedContent />;
  }
  const { film, chapter } = current;

  function openChapter(): void {
    const sectionIndex = splitIntoSections(chapter).findIndex(({ blocks }) =>
      blocks.some((block) => block.type === 'videoRef' && block.filmId === filmId),
    );
    navigation.navigate('Chapter', { chapterId: chapter.id, sectionIndex });
  }

  return (
    <ScrollContent key={film.id}>
      <FilmCard film={film} />
      <Section title={t('films.continue')}>
        <ListCard>
          {next && <FilmItem {...next} onPress={() => onOpenFilm(next.film.id)} />}
          <ListItem
            title={chapter.title}
            subtitle={t('films.readChapter')}
            leading={<SignPicture path={chapter.iconRef} />}
            onPress={openChapter}
          />
        </ListCard>
      </Section>
      <Section title={t('films.transcript')}>
        <Card>
          {film.captions.map((caption, index) => (
            <ReaderText key={index} variant="body" color="secondary">
              {caption.text}
            </ReaderText>
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}
