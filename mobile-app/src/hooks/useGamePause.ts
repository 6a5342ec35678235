import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export interface GamePause {
  isPaused: boolean;
  pauseGame: () => void;
  resumeGame: () => void;
}

/**
 * Pauses when the app leaves the foreground or another screen covers the game. Android's back
 * button pauses a running game, and calls `onQuit` in a paused one.
 */
export function useGamePause(onQuit: () => void): GamePause {
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);

  usePreventRemove(true, () => (isPaused ? onQuit() : setIsPaused(true)));

  useEffect(() => navigation.addListener('blur', () => setIsPaused(true)), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        setIsPaused(true);
      }
    });
    return () => subscription.remove();
  }, []);

  return { isPaused, pauseGame: () => setIsPaused(true), resumeGame: () => setIsPaused(false) };
}
