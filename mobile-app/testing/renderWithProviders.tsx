import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { createFakeDeviceServices } from './fakeDeviceServices';
import { DeviceServicesContext } from '../src/context/DeviceServicesContext';
import { SettingsProvider } from '../src/context/SettingsContext';
import { ThemeProvider } from '../src/context/ThemeContext';
import { createQueryClient } from '../src/services/api/queryClient';

export function renderWithProviders(
  element: ReactElement,
  deviceServices = createFakeDeviceServices(),
) {
  const queryClient = createQueryClient();
  const settings = { locale: 'en' } as const;

  function Providers({ children }: PropsWithChildren) {
    return (
      <DeviceServicesContext value={deviceServices}>
        <SettingsProvider storedSettings={settings}>
          <ThemeProvider>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </ThemeProvider>
        </SettingsProvider>
      </DeviceServicesContext>
    );
  }

  return renderAsync(element, { wrapper: Providers });
}
