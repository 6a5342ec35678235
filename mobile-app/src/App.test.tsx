import { fireEvent, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { createSignedInDevice, finishLoading, renderApp } from '../testing/renderApp';
import { START_TIME } from '../testing/studyFactories';
import { SETTINGS_KEY } from './services/storage/storageKeys';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined), isLoaded: () => true }));
jest.mock('expo-splash-screen');

const STAFF_TABS = ['Today', 'Schedule', 'Students', 'Messages', 'Forum', 'Profile'];
const TABS_BY_ROLE = {
  student: [
    ...['Home', 'Theory', 'Tests'],
    ...['Driving', 'Skills', 'Private', 'Checklist'],
    ...['Community', 'Battles', 'Profile'],
  ],
  instructor: STAFF_TABS,
  schoolAdmin: [...STAFF_TABS, 'School'],
};

/** A browser shows such strings, but React Native reports an error. */
function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

test.each(Object.entries(TABS_BY_ROLE))('each tab of the role %s loads', async (role, tabNames) => {
  await renderApp(await createSignedInDevice(role));

  for (const name of tabNames) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await finishLoading();

    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('Could not load')).toBeNull();
    expect(listStringsOutsideText(screen.root)).toEqual([]);
  }
});

describe('with an unreadable keychain', () => {
  beforeEach(async () => {
    const deviceServices = await createSignedInDevice('student');
    jest.spyOn(deviceServices.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));
    await renderApp(deviceServices);
  });

  test('the splash screen hides', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('the user can sign in again', () => {
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

test('unreadable settings leave the user signed in', async () => {
  const deviceServices = await createSignedInDevice('instructor');
  await deviceServices.keyValueStorage.setItem(SETTINGS_KEY, '{');

  await renderApp(deviceServices);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the app starts when the fonts fail to load', async () => {
  jest.mocked(loadAsync).mockRejectedValueOnce(new Error('Download failed'));

  await renderApp(await createSignedInDevice('instructor'));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
