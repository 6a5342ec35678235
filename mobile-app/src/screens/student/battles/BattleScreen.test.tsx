import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BattleScreen } from './BattleScreen';
import { buildBattle } from '../../../../testing/battles';
import { mockApi } from '../../../../testing/fakeApi';
import { createFakeDeviceServices } from '../../../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { AccountContext } from '../../../context/AccountContext';
import type { ScreenProps } from '../../../navigation/routes';
import type { AccountRead, BattleRead } from '../../../services/api/generated';

async function renderAsOpponent(fields: Partial<BattleRead>) {
  mockApi(() => ({ data: { ...buildBattle(fields), questions: [] } }));
  const deviceServices = { ...createFakeDeviceServices(), LottiePlayer: jest.fn(() => null) };
  const props = { route: { params: { battleId: 'battle' } } } as ScreenProps<'Battle'>;
  await renderWithProviders(
    <AccountContext value={{ id: 'opponent' } as AccountRead}>
      <NavigationContainer>
        <BattleScreen {...props} />
      </NavigationContainer>
    </AccountContext>,
    deviceServices,
  );
  await screen.findByText('You');
  return deviceServices;
}

test('a won battle is celebrated', async () => {
  const { LottiePlayer } = await renderAsOpponent({ status: 'finished', outcome: 'won' });

  expect(LottiePlayer).toHaveBeenCalled();
});

test('a lost battle is not celebrated', async () => {
  const { LottiePlayer } = await renderAsOpponent({ status: 'finished', outcome: 'lost' });

  expect(LottiePlayer).not.toHaveBeenCalled();
});

test('a deleted rival cannot get a rematch', async () => {
  await renderAsOpponent({ outcome: 'no_result', challengerId: null, challengerUsername: null });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rematch' })).toBeNull();
});

test('accepting a battle requests the permission to notify', async () => {
  const { localNotifications } = await renderAsOpponent({ status: 'invited' });

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  await waitFor(() => expect(localNotifications.requestPermission).toHaveBeenCalledTimes(1));
});
