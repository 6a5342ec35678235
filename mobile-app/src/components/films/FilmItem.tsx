import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayBadge } from './PlayBadge';
import type { ChapterFilm } from '../../models/films';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import { radii } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Column, ListItem } from '../ui';

interface FilmItemProps extends ChapterFilm {
  isSelected?: boolean;
  onPress: () => void;
}

export function FilmItem({ film, chapter, isSelected, onPress }: FilmItemProps) {
  const { t } = useTranslation();
  const seconds = Math.round(film.durationSec);

  return (
    <ListItem
      title={film.title}
      subtitle={t('films.summary', { seconds, chapter: chapter.title })}
      leading={
        <Column align="center" justify="center" style={styles.poster}>
          <MediaImage isThumbnail path={film.posterRef} label="" style={StyleSheet.absoluteFill} />
          <PlayBadge symbol="play" size={28} />
        </Column>
      }
      trailing={false}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  poster: {
    width: 84,
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
