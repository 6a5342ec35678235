import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { RunningTest } from '../../models/runningTest';
import { type Colors, radii } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../ui';

function getCellStyle(colors: Colors, isAnswered: boolean): ViewStyle {
  return isAnswered
    ? { backgroundColor: colors.accent.tint, borderColor: colors.accent.stroke }
    : { borderColor: colors.border.control, borderStyle: 'dashed' };
}

interface QuestionGridProps {
  test: RunningTest;
  onSelect: (questionIndex: number) => void;
}

export function QuestionGrid({ test, onSelect }: QuestionGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentStyle = { borderColor: colors.text.primary, borderWidth: 2 };

  function getCellLabel(index: number): string {
    const parts = [
      t('tests.question.number', { number: index + 1 }),
      t(test.answers[index] === null ? 'tests.overview.unanswered' : 'tests.overview.answered'),
      ...(test.flags[index] ? [t('tests.overview.flagged')] : []),
    ];
    return parts.join(', ');
  }

  return (
    <Column gap="md">
      <Row wrap gap="md">
        {(['answered', 'unanswered'] as const).map((state) => (
          <Row key={state} gap="xs">
            <View style={[styles.swatch, getCellStyle(colors, state === 'answered')]} />
            <Text variant="caption" color="secondary">
              {t(`tests.overview.${state}`)}
            </Text>
          </Row>
        ))}
        <Row gap="xs">
          <Icon name="flag" size={14} color="warning" />
          <Text variant="caption" color="secondary">
            {t('tests.overview.flagged')}
          </Text>
        </Row>
      </Row>
      <Row wrap style={styles.grid}>
        {test.answers.map((answer, index) => (
          <Touchable
            key={index}
            aria-label={getCellLabel(index)}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              getCellStyle(colors, answer !== null),
              index === test.currentIndex && currentStyle,
            ]}
          >
            <Text variant="button" color={answer === null ? 'secondary' : 'accent'}>
              {index + 1}
            </Text>
            {test.flags[index] && (
              <View style={[styles.flag, { backgroundColor: colors.warning.fill }]}>
                <Icon name="flag" size={11} onFill="warning" />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 6 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  swatch: { width: 14, height: 14, borderRadius: radii.tag, borderWidth: 1 },
  flag: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 18,
    height: 18,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
