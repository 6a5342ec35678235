import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNarration } from '../../hooks/useNarration';
import { joinSentences } from '../../models/narration';
import { IconButton } from '../ui';

interface AudioButtonProps {
  /** Spoken in order, with a pause after each. */
  texts: readonly string[];
  /** A recording of `texts`, which plays instead of speech. */
  audioRef?: string | null;
  /** Read by screen readers. Tells several audio buttons on one screen apart. */
  label?: string;
}

/** Reads `texts` aloud, and stops when they change. */
export function AudioButton({ texts, audioRef, label }: AudioButtonProps) {
  const { t } = useTranslation();
  const { isPlaying, play, stop } = useNarration();
  const text = joinSentences(texts);

  useEffect(() => stop, [stop, text]);

  return (
    <IconButton
      variant={isPlaying ? 'active' : 'outlined'}
      icon={isPlaying ? 'stop' : 'volume-high-outline'}
      label={isPlaying ? t('audio.stop') : (label ?? t('audio.play'))}
      onPress={isPlaying ? stop : () => void play([{ text, audioRef }])}
    />
  );
}
