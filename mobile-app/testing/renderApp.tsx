import { act, renderAsync } from '@testing-library/react-native';

import { buildBattle } from './battles';
import { createBundle } from './downloads';
import { mockApi } from './fakeApi';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { mockWebSocket } from './FakeWebSocket';
import { createLesson } from './lessons';
import { createChapterQuestions } from './studyFactories';
import { createFullChapter, createSign } from './theoryFactories';
import { createRootComponent } from '../src/App';
import type { AccountRead, Role, SchoolLinkRead } from '../src/services/api/generated';
import type { DeviceServices } from '../src/services/device';
import { loadToken, saveToken } from '../src/services/storage/tokenStorage';

const USER_ID = 'user-1';
const EMPTY_PAGE = { items: [], nextCursor: null };
const SCHOOL = {
  id: 'school-1',
  name: 'Norra Trafikskolan',
  town: 'Umeå',
  address: 'Storgatan 14',
  phone: '090-12 34 56',
  email: 'school@example.com',
  openingHours: 'Monday to Friday, 9–17',
  isMember: true,
  instructors: [],
};
const SCHOOL_LINK: SchoolLinkRead = {
  id: 'link-1',
  userId: USER_ID,
  schoolId: SCHOOL.id,
  status: 'active',
  createdAt: '2027-01-01T10:00:00Z',
  schoolName: SCHOOL.name,
  schoolPhone: SCHOOL.phone,
};
/** The longest chain is the stored state, the account, the stored course and its download. */
const DEPENDENT_LOAD_COUNT = 6;

function createAccount(role: Role): AccountRead {
  return {
    id: USER_ID,
    email: 'alva@example.com',
    displayName: 'Alva Lindqvist',
    username: 'alva',
    role,
    activeCategory: 'car',
    locale: 'en',
    openSlotAlertsEnabled: false,
    createdAt: '2027-01-01T10:00:00Z',
    schoolId: SCHOOL.id,
    schoolName: SCHOOL.name,
    schoolLink: role === 'student' ? SCHOOL_LINK : null,
    grants: [],
  };
}

/** A server with one chapter, one lesson and one battle. Every other list is empty. */
function mockServer(role: Role): void {
  const chapter = createFullChapter();
  const bodyByPath: Record<string, unknown> = {
    '/me': createAccount(role),
    '/content/bundle': createBundle({
      chapters: [chapter],
      questions: createChapterQuestions(chapter),
      signs: [createSign('A40')],
    }),
    [`/schools/${SCHOOL.id}`]: SCHOOL,
    '/slots': { ...EMPTY_PAGE, items: [createLesson()] },
    '/battles': { ...EMPTY_PAGE, items: [buildBattle({ challengerId: USER_ID })], maxOpenCount: 5 },
    '/chats': { ...EMPTY_PAGE, unreadCount: 0 },
    '/notifications': { ...EMPTY_PAGE, unreadCount: 0 },
    '/checklist': { ...EMPTY_PAGE, doneStepCount: 0, stepCount: 0, progressPercent: 0 },
    '/private-sessions': { ...EMPTY_PAGE, totalDoneMin: 0 },
    '/lesson-plan': { focusStepIds: [], nextPlan: '' },
  };
  mockApi(({ url = '' }) => ({ data: bodyByPath[new URL(url).pathname] ?? EMPTY_PAGE }));
}

/** Returns a device that holds a token of `role`, and mocks that user's server. */
export async function createSignedInDevice(role: Role): Promise<DeviceServices> {
  const deviceServices = createFakeDeviceServices();
  const payload = btoa(JSON.stringify({ sub: USER_ID, role }));
  // The first launch clears the keychain, so it must precede the sign-in.
  await loadToken(deviceServices);
  await saveToken(deviceServices, `header.${payload}.signature`);
  mockServer(role);
  return deviceServices;
}

/** Needs fake timers. Each `act` renders one result, which can start the next request. */
export async function finishLoading(): Promise<void> {
  for (let loadIndex = 0; loadIndex < DEPENDENT_LOAD_COUNT; loadIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

export async function renderApp(deviceServices: DeviceServices): Promise<void> {
  mockWebSocket();
  const App = createRootComponent(deviceServices, 'http://localhost:8000');
  await renderAsync(<App />);
  await finishLoading();
}
