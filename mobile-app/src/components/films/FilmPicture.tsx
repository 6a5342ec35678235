import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayBadge } from './PlayBadge';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { FilmPlayback } from '../../hooks/useFilmPlayback';
import { useMediaSource } from '../../hooks/useMediaSource';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { FilmRead } from '../../services/api/generated';
import { MediaImage } from '../media/MediaImage';
import { Button, Column, Icon, Text, Touchable } from '../ui';

const BADGE_SIZE = 60;

function FilmVideo({ path, ...videoProps }: FilmPlayback['videoProps'] & { path: string }) {
  const { VideoPlayer } = useDeviceServices();
  const source = useMediaSource(path);
  return <VideoPlayer source={source} {...videoProps} />;
}

/** The poster, the video and the control that starts and pauses it. */
export function FilmPicture({ film, playback }: { film: FilmRead; playback: FilmPlayback }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { videoStatus, videoKey, videoProps, isPlaying } = playback;
  const frameStyle = [styles.frame, { backgroundColor: colors.background.inset }];

  if (videoStatus === 'failed') {
    return (
      <Column gap="xs" align="center" justify="center" style={frameStyle}>
        <Icon name="film-outline" color="tertiary" />
        <Text variant="caption" color="secondary" align="center">
          {t('films.failed')}
        </Text>
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          onPress={playback.restart}
        />
      </Column>
    );
  }

  const hasEnded = videoStatus === 'ended';
  const startLabel = t(hasEnded ? 'films.replay' : 'films.play');
  return (
    <View style={frameStyle}>
      <MediaImage isThumbnail path={film.posterRef} label="" style={StyleSheet.absoluteFill} />
      {videoStatus !== 'idle' && <FilmVideo key={videoKey} path={film.videoRef} {...videoProps} />}
      <Touchable
        aria-label={isPlaying ? t('films.pause') : startLabel}
        onPress={playback.togglePlayback}
        style={[StyleSheet.absoluteFill, styles.control]}
      >
        {!isPlaying && <PlayBadge symbol={hasEnded ? 'refresh' : 'play'} size={BADGE_SIZE} />}
        {isPlaying && videoStatus === 'loading' && <PlayBadge symbol="spinner" size={BADGE_SIZE} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  control: { alignItems: 'center', justifyContent: 'center' },
});
