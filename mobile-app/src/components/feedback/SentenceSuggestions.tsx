import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { radii, spacing } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

interface SentenceSuggestionsProps {
  sentences: string[];
  onSelect: (sentence: string) => void;
}

/** Sentences that a tap adds to a text. They wrap on a tablet and scroll sideways on a phone. */
export function SentenceSuggestions({ sentences, onSelect }: SentenceSuggestionsProps) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const suggestions = sentences.map((sentence) => (
    <Touchable
      key={sentence}
      onPress={() => onSelect(sentence)}
      style={[styles.suggestion, { backgroundColor: colors.background.inset }]}
    >
      <Icon name="add" size={16} color="accent" />
      <Text variant="caption" color="secondary">
        {sentence}
      </Text>
    </Touchable>
  ));

  if (isTablet) {
    return <Row wrap>{suggestions}</Row>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
});
