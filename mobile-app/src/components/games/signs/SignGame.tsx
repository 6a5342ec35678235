import { useTranslation } from 'react-i18next';

import { SignClockBadge, SignClockBar } from './SignClock';
import { SignPrompt } from './SignPrompt';
import { useTimeout } from '../../../hooks/gameTimers';
import { useSignGame } from '../../../hooks/useSignGame';
import { isSignGameOver } from '../../../models/signGame';
import { AudioButton } from '../../audio/AudioButton';
import { AnswerOption, type OptionState } from '../../tests/AnswerOption';
import { Button, Column, Notice, Row, Text } from '../../ui';
import { GameFrame } from '../GameFrame';
import type { GameProps } from '../gameProps';

/** Keeps a late tap on an option from pressing a button of the result. */
const GAME_OVER_DISPLAY_MS = 900;

export function SignGame({ course, level, controls, onFinish }: GameProps) {
  const { t } = useTranslation();
  const game = useSignGame(course.signs, level, controls.isPaused);
  const { sign, options } = game.question;
  const { chosenName, remainingMs, score, streakLength, correctCount, missedSigns } = game.state;
  const isWrong = chosenName !== null && chosenName !== sign.name;
  const isOver = isSignGameOver(game.state);

  useTimeout(
    () => onFinish({ game: 'signs', level, score, correctCount, missedSigns }),
    isOver ? GAME_OVER_DISPLAY_MS : null,
  );

  function getOptionState(name: string): OptionState {
    if (chosenName !== null && name === sign.name) {
      return 'correct';
    }
    return name === chosenName ? 'wrong' : 'unselected';
  }

  // After a wrong answer, the sign's meaning takes the space of the unmarked options.
  const visibleOptions = options.filter(
    (name) => !isWrong || getOptionState(name) !== 'unselected',
  );

  return (
    <GameFrame
      title={t('games.level', { level })}
      score={score}
      controls={controls}
      timer={<SignClockBadge remainingMs={remainingMs} isRunning={game.isAnswerable} />}
      progress={<SignClockBar remainingMs={remainingMs} isRunning={game.isAnswerable} />}
      scene={
        <SignPrompt
          sign={sign}
          streakLength={streakLength}
          isWrong={isWrong}
          onLoad={game.markPictureLoaded}
        />
      }
      footer={isWrong && <Button label={t('common.continue')} onPress={game.showNextQuestion} />}
    >
      {isOver ? (
        <Text role="alert" variant="display" align="center" color="accent">
          {t('games.signs.timeUp')}
        </Text>
      ) : (
        <Column role="radiogroup" aria-label={t('games.signs.question')} gap="sm">
          {visibleOptions.map((name) => (
            <AnswerOption
              key={name}
              number={options.indexOf(name) + 1}
              text={name}
              state={getOptionState(name)}
              isChecked={name === chosenName}
              onPress={game.isAnswerable ? () => game.submitAnswer(name) : undefined}
            />
          ))}
        </Column>
      )}
      {isWrong && (
        <Notice icon="bulb">
          <Row align="flex-start" gap="md">
            <Text fill>{sign.meaning}</Text>
            <AudioButton
              texts={[sign.name, sign.meaning]}
              audioRef={sign.audioRef}
              label={t('exercises.readExplanation')}
            />
          </Row>
        </Notice>
      )}
    </GameFrame>
  );
}
