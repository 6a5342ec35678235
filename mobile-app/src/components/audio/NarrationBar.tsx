import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import { AUDIO_SPEEDS } from '../../services/storage/settingsStorage';
import { Button, Column, ProgressBar, Text } from '../ui';

interface NarrationBarProps {
  passageNumber: number;
  passageCount: number;
  onChangeSpeed: (speed: number) => void;
}

/** The position and speed of the narration, as the cells of a row. */
export function NarrationBar({ passageNumber, passageCount, onChangeSpeed }: NarrationBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { audioSpeed } = useSettings().settings;
  const nextSpeed = AUDIO_SPEEDS.find((speed) => speed > audioSpeed) ?? Math.min(...AUDIO_SPEEDS);
  const positionText = t('theory.reader.listening', { number: passageNumber, total: passageCount });
  const speedText = `${formatNumber(audioSpeed)}×`;

  return (
    <>
      <Column fill gap="xs">
        <Text variant="caption" color="tertiary" maxFontSizeMultiplier={1.4}>
          {positionText}
        </Text>
        <ProgressBar label={positionText} fraction={passageNumber / passageCount} />
      </Column>
      <Button
        variant="secondary"
        size="small"
        label={speedText}
        spokenLabel={t('theory.reader.speed', { speed: speedText })}
        onPress={() => onChangeSpeed(nextSpeed)}
      />
    </>
  );
}
