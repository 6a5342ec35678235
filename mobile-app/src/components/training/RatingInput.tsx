import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RATINGS } from '../../models/ratings';
import { playSelectionHaptic } from '../../services/haptics';
import { radii, type Tone } from '../../theme';
import { Column, Row, Text, Touchable } from '../ui';

interface RatingInputProps {
  /** Read by screen readers. */
  label: string;
  value: number | null;
  /** Receives null when the selected rating is pressed again. */
  onChange: (rating: number | null) => void;
  tone?: Tone;
}

export function RatingInput({ label, value, onChange, tone = 'accent' }: RatingInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, onFill, stroke, tint } = colors[tone];
  const selectedRating = RATINGS.find((rating) => rating === value);

  function toggleRating(rating: number): void {
    playSelectionHaptic();
    onChange(rating === value ? null : rating);
  }

  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={`${rating}: ${t(`training.rating.level${rating}`)}`}
            onPress={() => toggleRating(rating)}
            style={[
              styles.option,
              { borderColor: colors.border.control },
              rating < (value ?? 0) && { backgroundColor: tint, borderColor: stroke },
              rating === value && { backgroundColor: fill, borderColor: stroke },
            ]}
          >
            <Text variant="smallNumber" style={rating === value && { color: onFill }}>
              {rating}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Text variant="caption" color={selectedRating ? tone : 'tertiary'}>
        {t(selectedRating ? `training.rating.level${selectedRating}` : 'training.rating.none')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
