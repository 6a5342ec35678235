import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATINGS } from '../../models/ratings';
import type { Tone } from '../../theme';
import { Row, SegmentedBar, Text } from '../ui';

interface RatingBarProps {
  label: string;
  rating: number | null;
  /** `accent` for the student and `info` for the instructor. */
  tone: Tone;
}

export function RatingBar({ label, rating, tone }: RatingBarProps) {
  const { t } = useTranslation();
  const ratingText = rating ? t('training.rating.value', { rating }) : t('training.rating.none');

  return (
    <Row wrap accessible role="img" aria-label={`${label}: ${ratingText}`}>
      <Text variant="label" color="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.bar}>
        <SegmentedBar
          height={10}
          tones={RATINGS.map((level) => (level <= (rating ?? 0) ? tone : null))}
        />
      </View>
      <Text variant="smallNumber" align="right" style={styles.value}>
        {rating ?? '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 96 },
  bar: { flex: 1, minWidth: 60 },
  value: { minWidth: 18 },
});
