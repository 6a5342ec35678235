import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, type Tone } from '../../theme';
import { Column, Icon, Text, Touchable } from '../ui';

export type OptionState = 'unselected' | 'selected' | 'correct' | 'wrong';

const TONE_BY_STATE: Record<OptionState, Tone | null> = {
  unselected: null,
  selected: 'accent',
  correct: 'success',
  wrong: 'danger',
};

interface AnswerOptionProps {
  number: number;
  text: string;
  state: OptionState;
  isChecked: boolean;
  onPress?: () => void;
}

export function AnswerOption({ number, text, state, isChecked, onPress }: AnswerOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = TONE_BY_STATE[state];
  const isMarked = state === 'correct' || state === 'wrong';
  const { tint, stroke, fill, onFill } = tone
    ? colors[tone]
    : {
        tint: colors.background.card,
        stroke: colors.border.control,
        fill: colors.background.inset,
        onFill: colors.text.primary,
      };

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        tone && styles.emphasized,
        { backgroundColor: tint, borderColor: stroke },
      ]}
    >
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {tone && isMarked ? (
          <Icon name={state === 'correct' ? 'checkmark' : 'close'} size={20} onFill={tone} />
        ) : (
          <Text variant="button" maxFontSizeMultiplier={1.2} style={{ color: onFill }}>
            {number}
          </Text>
        )}
      </View>
      <Column fill>
        {tone && isMarked && (
          <Text variant="tag" color={tone}>
            {t(
              state === 'correct' ? 'tests.question.correctOption' : 'tests.question.chosenOption',
            )}
          </Text>
        )}
        <Text>{text}</Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  // The padding shrinks as the border grows, so that the text does not move.
  emphasized: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 9 },
  badge: {
    width: 30,
    height: 30,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
