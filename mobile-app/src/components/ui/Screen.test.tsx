import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TabHeader } from './Header';
import { Screen } from './Screen';
import { renderWithProviders } from '../../../testing/renderWithProviders';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

test('a screen inside another screen does not pad the top safe area again', async () => {
  await renderWithProviders(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen header={<TabHeader title="Messages" />}>
        <Screen header={<TabHeader title="Alva" />} />
      </Screen>
    </SafeAreaInsetsContext>,
  );

  const paddedViews = screen.root.findAll(
    ({ type, props }) =>
      type === 'View' && StyleSheet.flatten(props.style)?.paddingTop === INSETS.top,
  );
  expect(paddedViews).toHaveLength(1);
});
