import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { FilmRead } from '../../services/api/generated';
import { radii } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { IconButton, ListItem, Text } from '../ui';

const APPEARANCE_BY_STATUS = {
  remote: { icon: 'download-outline', color: 'tertiary' },
  pending: { icon: 'close', color: 'accent' },
  stored: { icon: 'trash-outline', color: 'success' },
} as const;

export type FilmDownloadStatus = keyof typeof APPEARANCE_BY_STATUS;

interface FilmDownloadItemProps {
  film: FilmRead;
  status: FilmDownloadStatus;
  onPress: () => void;
}

export function FilmDownloadItem({ film, status, onPress }: FilmDownloadItemProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { icon, color } = APPEARANCE_BY_STATUS[status];

  return (
    <ListItem
      title={film.title}
      leading={<MediaImage isThumbnail path={film.posterRef} label="" style={styles.poster} />}
      trailing={
        <IconButton
          icon={icon}
          label={t(`downloads.films.actions.${status}`, { title: film.title })}
          onPress={onPress}
        />
      }
    >
      <Text variant="caption" color={color}>
        {t(`downloads.films.statuses.${status}`, { size: formatBytes(film.byteSize) })}
      </Text>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  poster: { width: 56, aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: radii.tag },
});
