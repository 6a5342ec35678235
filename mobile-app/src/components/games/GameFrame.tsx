import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GamePanes } from './GamePanes';
import type { GameControls } from './gameProps';
import { ScoreCounter } from './ScoreCounter';
import { useTheme } from '../../context/ThemeContext';
import { Button, Column, EmptyState, Footer, Screen, ScrollContent, StackHeader } from '../ui';

export interface GameFrameProps {
  title: string;
  score: number;
  controls: GameControls;
  timer?: ReactNode;
  progress: ReactNode;
  scene: ReactNode;
  footer: ReactNode;
}

/** The screen of a running game. While paused, the game is covered but stays mounted. */
export function GameFrame({
  title,
  score,
  controls: { isPaused, pauseGame, resumeGame, quitGame },
  timer,
  progress,
  scene,
  footer,
  children,
}: PropsWithChildren<GameFrameProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader
          title={title}
          leadingAction="close"
          onPressLeading={isPaused ? quitGame : pauseGame}
        >
          <ScoreCounter score={score} />
          {timer}
        </StackHeader>
      }
    >
      <Column fill>
        <Column fill aria-hidden={isPaused}>
          <GamePanes progress={progress} scene={scene}>
            {children}
          </GamePanes>
          {footer ? <Footer>{footer}</Footer> : null}
        </Column>
        {isPaused && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background.page }]}>
            <ScrollContent>
              <EmptyState
                icon="pause"
                title={t('games.pause.title')}
                message={t('games.pause.message')}
              >
                <Button icon="play" label={t('games.pause.resume')} onPress={resumeGame} />
                <Button variant="dangerText" label={t('games.pause.quit')} onPress={quitGame} />
              </EmptyState>
            </ScrollContent>
          </View>
        )}
      </Column>
    </Screen>
  );
}
