import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from 'mobile-app/src/services/device';

import { browserAudioOutput } from './browserAudioOutput';
import { browserCalendar } from './browserCalendar';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserFileStorage } from './browserFileStorage';
import { browserLocalNotifications } from './browserLocalNotifications';
import { BrowserLottiePlayer } from './BrowserLottiePlayer';
import { BrowserPager } from './BrowserPager';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserTextSharing } from './browserTextSharing';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

export const browserDeviceServices: DeviceServices = {
  audioOutput: browserAudioOutput,
  // A closed browser tab runs nothing.
  backgroundTask: { define: () => undefined, register: async () => undefined },
  calendar: browserCalendar,
  dateTimePicker: browserDateTimePicker,
  fileSharing: browserFileSharing,
  fileStorage: browserFileStorage,
  keyValueStorage: AsyncStorage,
  localNotifications: browserLocalNotifications,
  LottiePlayer: BrowserLottiePlayer,
  photoPicker: browserPhotoPicker,
  Pager: BrowserPager,
  secureStorage: AsyncStorage,
  VideoPlayer: BrowserVideoPlayer,
  textSharing: browserTextSharing,
};
