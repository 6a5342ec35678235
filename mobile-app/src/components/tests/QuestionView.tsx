import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnswerOption, type OptionState } from './AnswerOption';
import { useIsTablet } from '../../hooks/useIsTablet';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { QuestionRead } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { spacing } from '../../theme';
import { AudioButton } from '../audio/AudioButton';
import { ContentPicture } from '../media/ContentPicture';
import { Column, Row, Text } from '../ui';

/** Leaves room for the options on a short phone. */
const MAX_PICTURE_HEIGHT_FRACTION = 0.3;

export interface QuestionViewProps {
  question: Pick<QuestionRead, 'text' | 'options' | 'imageRef' | 'audioRef'>;
  selectedIndex: number | null;
  /** Without it the options cannot be pressed. */
  onSelect?: (optionIndex: number) => void;
  /** Marks this option as correct, and a different selected one as wrong. */
  correctIndex?: number;
  /** Shows the picture beside the text and options. */
  isWide?: boolean;
}

/** A question's picture, text and options, with a button that reads them aloud. */
export function QuestionView({
  question,
  selectedIndex,
  onSelect,
  correctIndex,
  isWide = false,
}: QuestionViewProps) {
  const { t } = useTranslation();
  const maxPictureHeight = useWindowDimensions().height * MAX_PICTURE_HEIGHT_FRACTION;
  const maxPictureWidth = useIsTablet() ? undefined : maxPictureHeight * PICTURE_ASPECT_RATIO;
  const spokenOptions = question.options.map((option, index) =>
    t('tests.question.spokenOption', { number: index + 1, option }),
  );

  function getOptionState(optionIndex: number): OptionState {
    if (optionIndex === correctIndex) {
      return 'correct';
    }
    if (optionIndex !== selectedIndex) {
      return 'unselected';
    }
    return correctIndex === undefined ? 'selected' : 'wrong';
  }

  function selectOption(optionIndex: number): void {
    playSelectionHaptic();
    onSelect?.(optionIndex);
  }

  return (
    <Column gap="lg" style={isWide && styles.sideBySide}>
      {question.imageRef !== null && (
        <View style={isWide ? styles.sidePicture : [styles.picture, { maxWidth: maxPictureWidth }]}>
          <ContentPicture path={question.imageRef} label={t('tests.question.picture')} />
        </View>
      )}
      <Column gap="lg" fill={isWide}>
        <Row align="flex-start" gap="md">
          <Text role="heading" variant="prompt" fill>
            {question.text}
          </Text>
          <AudioButton texts={[question.text, ...spokenOptions]} audioRef={question.audioRef} />
        </Row>
        <Column role="radiogroup" aria-label={t('tests.question.options')} gap="sm">
          {question.options.map((option, index) => (
            <AnswerOption
              key={index}
              number={index + 1}
              text={option}
              state={getOptionState(index)}
              isChecked={index === selectedIndex}
              onPress={onSelect && (() => selectOption(index))}
            />
          ))}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.lg },
  sidePicture: { flex: 1.3 },
  picture: { width: '100%', alignSelf: 'center' },
});
