import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CustomTestScreen } from './CustomTestScreen';
import { TestScreen } from './TestScreen';
import { TestsScreen } from './TestsScreen';
import { AUTH_SESSION, createBundle } from '../../../../testing/downloads';
import { mockApi } from '../../../../testing/fakeApi';
import { createFakeDeviceServices } from '../../../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { createQuestions, createTest, START_TIME } from '../../../../testing/studyFactories';
import { UnfinishedTestCard } from '../../../components/tests/UnfinishedTestCard';
import { AccountContext } from '../../../context/AccountContext';
import { AuthProvider } from '../../../context/AuthContext';
import { CourseProvider } from '../../../context/CourseContext';
import { StudyProvider } from '../../../context/StudyContext';
import { useFinalTestDeadline } from '../../../hooks/runningTest';
import { i18n } from '../../../i18n';
import { setApiToken } from '../../../services/api/client';
import { showBanner } from '../../../services/banners';
import type { DeviceServices } from '../../../services/device';
import { saveBundle } from '../../../services/storage/bundleStorage';
import { loadQueue, saveRunningTest } from '../../../services/storage/unsentTestStorage';

jest.mock('../../../services/banners');
jest.mock('../../../components/tests/UnfinishedTestCard', () => ({
  UnfinishedTestCard: jest.fn(() => null),
}));

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

let device: DeviceServices;

function TestsTab() {
  useFinalTestDeadline();
  return <TestsScreen />;
}

function StudentApp({ activeCategory = 'car', hasFullAccess = true }) {
  return (
    <AuthProvider storedAuthSession={AUTH_SESSION}>
      <AccountContext value={{ id: 'alva', activeCategory }}>
        <CourseProvider hasFullAccess={hasFullAccess}>
          <StudyProvider>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                <Stack.Screen name="Tests" component={TestsTab} />
                <Stack.Screen name="Test" component={TestScreen} />
                <Stack.Screen name="CustomTest" component={CustomTestScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </StudyProvider>
        </CourseProvider>
      </AccountContext>
    </AuthProvider>
  );
}

async function settleQueries() {
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderApp(props = {}) {
  await renderWithProviders(<StudentApp {...props} />, device);
  await settleQueries();
}

async function rerenderApp(props) {
  await screen.rerenderAsync(<StudentApp {...props} />);
  await settleQueries();
}

async function passDeadline() {
  jest.setSystemTime(START_TIME.getTime() + 50 * 60_000);
  await settleQueries();
}

function storeBundle(fields) {
  return saveBundle(device.fileStorage, 'alva', { etag: '"1"', bundle: createBundle(fields) });
}

function storeFinalTest() {
  return saveRunningTest(device.keyValueStorage, 'alva', createTest('final', createQuestions(2)));
}

function pressButton(labelKey) {
  return fireEvent.press(screen.getByRole('button', { name: i18n.t(labelKey) }));
}

jest.useFakeTimers();

beforeEach(async () => {
  jest.setSystemTime(START_TIME);
  setApiToken(AUTH_SESSION.token);
  mockApi(() => 'connectionError');
  device = createFakeDeviceServices();
  await storeBundle({ hasFullAccess: true });
});

test('an answer does not render the covered Tests tab', async () => {
  await storeFinalTest();
  await renderApp();
  jest.mocked(UnfinishedTestCard).mockClear();

  fireEvent.press(screen.getByText('Nobody'));
  await settleQueries();

  expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
  expect(UnfinishedTestCard).not.toHaveBeenCalled();
});

test('changing the category does not reopen a Final that the student has left', async () => {
  await storeBundle({ category: 'moped' });
  await storeFinalTest();
  await renderApp();
  pressButton('common.close');
  pressButton('tests.leave.keep');

  await rerenderApp({ activeCategory: 'moped' });

  expect(navigation.getCurrentRoute().name).toBe('Tests');
});

test("a Final is submitted at its deadline without the active category's course", async () => {
  await storeFinalTest();
  await renderApp({ activeCategory: 'moped' });

  await passDeadline();

  expect(await loadQueue(device.keyValueStorage, 'alva')).toMatchObject([{ type: 'final' }]);
});

test("a result without the active category's course can be closed", async () => {
  await storeFinalTest();
  await renderApp({ activeCategory: 'moped' });
  await passDeadline();

  pressButton('common.close');

  expect(navigation.getCurrentRoute().name).toBe('Tests');
});

test('the Custom test form locks when the grant expires', async () => {
  await renderApp();
  await act(async () => navigation.navigate('CustomTest'));

  await rerenderApp({ hasFullAccess: false });

  expect(screen.getByText(i18n.t('access.unlockTitle'))).toBeOnTheScreen();
});

test('after a code is redeemed, a locked test explains the download and asks for no code', async () => {
  await storeBundle({ hasFullAccess: false });
  await renderApp();

  pressButton('tests.unlock');
  await settleQueries();

  expect(showBanner).toHaveBeenCalledWith('info', i18n.t('downloads.awaitingFullAccess'));
  expect(screen.queryByText(i18n.t('access.enterCode'))).toBeNull();
});
