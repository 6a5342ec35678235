import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../../context/ThemeContext';
import { getSpeedAt, type Stop, type Surface } from '../../../models/stoppingDistance';
import { radii, spacing } from '../../../theme';
import { Icon, type IconName, Row, Text } from '../../ui';

const ICON_BY_SURFACE: Record<Surface, IconName> = {
  dry: 'sunny',
  wet: 'rainy',
  snow: 'snow',
  ice: 'thermometer',
};

interface SceneInstrumentsProps {
  surface: Surface;
  speedKmh: number;
  /** Null until the player brakes. */
  stop: Stop | null;
  /** Metres since the hazard appeared. */
  distance: DerivedValue<number>;
  showsWarning: boolean;
}

/** The surface and the current speed, along the top edge of the scene. */
export function SceneInstruments({
  surface,
  speedKmh,
  stop,
  distance,
  showsWarning,
}: SceneInstrumentsProps) {
  const { t } = useTranslation();
  const { background, danger } = useTheme().colors;
  const [brakingSpeedKmh, setBrakingSpeedKmh] = useState<number | null>(null);

  useAnimatedReaction(
    () => stop && Math.round(getSpeedAt(stop, distance.get())),
    (speed, previousSpeed) => {
      if (speed !== previousSpeed) {
        scheduleOnRN(setBrakingSpeedKmh, speed);
      }
    },
  );

  return (
    <Row justify="space-between" style={styles.instruments}>
      {showsWarning ? (
        <Row style={[styles.badge, { backgroundColor: danger.fill }]}>
          <Icon name="warning" size={18} onFill="danger" />
          <Text variant="button" maxFontSizeMultiplier={1.3} style={{ color: danger.onFill }}>
            {t('games.braking.hazard')}
          </Text>
        </Row>
      ) : (
        <Row style={[styles.badge, { backgroundColor: background.card }]}>
          <Icon name={ICON_BY_SURFACE[surface]} size={18} color="accent" />
          <Text variant="chip" maxFontSizeMultiplier={1.3}>
            {t(`games.braking.surfaces.${surface}`)}
          </Text>
        </Row>
      )}
      <Row style={[styles.badge, { backgroundColor: background.card }]}>
        <Text variant="smallNumber">
          {t('games.braking.speed', { speed: brakingSpeedKmh ?? speedKmh })}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  instruments: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  badge: { minHeight: 32, paddingHorizontal: spacing.sm, borderRadius: radii.control },
});
