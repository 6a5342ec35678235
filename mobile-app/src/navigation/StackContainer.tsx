import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type RootStackParams, Stack } from './routes';
import { useTheme } from '../context/ThemeContext';
import { refetchStaleApiQueries } from '../services/api/queryClient';

/** The themed stack navigator. `children` are its screens. */
export function StackContainer({
  initialRouteNames,
  children,
}: PropsWithChildren<{ initialRouteNames: (keyof RootStackParams)[] }>) {
  const { colors, scheme } = useTheme();
  const queryClient = useQueryClient();
  const isMotionReduced = useReducedMotion();
  const initialState: InitialState = { routes: initialRouteNames.map((name) => ({ name })) };

  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent.text,
        background: colors.background.page,
        card: colors.background.page,
        text: colors.text.primary,
        border: colors.border.divider,
        notification: colors.accent.fill,
      },
    }),
    [colors, scheme],
  );

  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={{ flex: 1, backgroundColor: colors.background.page }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer
        theme={navigationTheme}
        initialState={initialState}
        // Tabs and covered screens stay mounted, so returning to one would not refetch by itself.
        onStateChange={() => refetchStaleApiQueries(queryClient)}
      >
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            // A detached screen can get `display: none`. Its list then measures each row as 0 pt
            // high and renders all of them.
            detachPreviousScreen: false,
            ...(isMotionReduced && { animation: 'none' }),
          }}
        >
          {children}
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaView>
  );
}
