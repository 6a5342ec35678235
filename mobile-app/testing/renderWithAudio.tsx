import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { FakeAudioOutput } from './FakeAudioOutput';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { renderWithProviders } from './renderWithProviders';
import type { DeviceServices } from '../src/services/device';

/** A stack without transitions, whose timers would outlive a test. */
function StaticStackNavigator({ children }: Required<PropsWithChildren>) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => descriptors[key]?.render())}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StaticStackNavigator)();

/** Renders `element` as a focused screen with a `FakeAudioOutput`. */
export async function renderWithAudio(
  element: ReactElement,
  services: Partial<DeviceServices> = {},
) {
  const audioOutput = new FakeAudioOutput();
  const navigationRef = createNavigationContainerRef();

  await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Films">{() => element}</Stack.Screen>
        <Stack.Screen name="About">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { ...createFakeDeviceServices(), audioOutput, ...services },
  );

  return { audioOutput, leaveScreen: () => act(async () => navigationRef.navigate('About')) };
}
