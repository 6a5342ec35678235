import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilmPicture } from './FilmPicture';
import { useFilmPlayback } from '../../hooks/useFilmPlayback';
import type { FilmRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { CaptionSwitcher } from '../theory/CaptionSwitcher';
import { Card, Column, IconButton, ProgressBar, Row, Text } from '../ui';

export function FilmCard({ film }: { film: FilmRead }) {
  const { t } = useTranslation();
  const playback = useFilmPlayback(film);
  const { videoStatus, timeSec, captionIndex, isSpeechOn } = playback;

  return (
    <Card isPadded={false}>
      <FilmPicture film={film} playback={playback} />
      <Column gap="sm" style={styles.body}>
        <Row>
          <Column fill>
            <Text variant="label" color="accent">
              {t('films.overline', { seconds: Math.round(film.durationSec) })}
            </Text>
            <Text role="heading" variant="heading">
              {film.title}
            </Text>
          </Column>
          <IconButton
            icon="play-skip-back-outline"
            label={t('films.restart')}
            isDisabled={videoStatus === 'idle'}
            onPress={playback.restart}
          />
          <IconButton
            icon={isSpeechOn ? 'volume-high-outline' : 'volume-mute-outline'}
            label={t(isSpeechOn ? 'films.mute' : 'films.unmute')}
            onPress={playback.toggleSpeech}
          />
        </Row>
        <ProgressBar
          height={4}
          label={t('films.progress')}
          fraction={videoStatus === 'ended' ? 1 : Math.min(1, timeSec / film.durationSec)}
        />
        <CaptionSwitcher
          captions={film.captions.map((caption) => caption.text)}
          activeIndex={Math.max(captionIndex, 0)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingTop: spacing.md },
});
