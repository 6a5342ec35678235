import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../context/DeviceServicesContext';
import { takeAudioFocus } from '../services/audio/audioFocus';

interface AudioFocus {
  /** Aborts when the focus is lost. Null while the caller does not hold the focus. */
  focusSignal: AbortSignal | null;
  requestFocus: () => AbortSignal;
  releaseFocus: () => void;
}

/** The right to play. It is lost to another player, on leaving the screen and in the background. */
export function useAudioFocus(): AudioFocus {
  const { audioOutput } = useDeviceServices();
  const controllerRef = useRef<AbortController>(null);
  const [focusSignal, setFocusSignal] = useState<AbortSignal | null>(null);
  const releaseFocus = useCallback(() => controllerRef.current?.abort(), []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') {
          releaseFocus();
        }
      });
      return () => {
        subscription.remove();
        releaseFocus();
      };
    }, [releaseFocus]),
  );

  function requestFocus(): AbortSignal {
    controllerRef.current = takeAudioFocus();
    const { signal } = controllerRef.current;
    signal.addEventListener('abort', () => setFocusSignal(null));
    setFocusSignal(signal);
    audioOutput.activate(signal);
    return signal;
  }

  return { focusSignal, requestFocus, releaseFocus };
}
