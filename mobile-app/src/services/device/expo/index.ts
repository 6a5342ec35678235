import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '..';
import { expoAudioOutput } from './expoAudioOutput';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoCalendar } from './expoCalendar';
import { expoDateTimePicker } from './expoDateTimePicker';
import { expoFileSharing } from './expoFileSharing';
import { expoFileStorage } from './expoFileStorage';
import { expoLocalNotifications } from './expoLocalNotifications';
import { ExpoLottiePlayer } from './ExpoLottiePlayer';
import { ExpoPager } from './ExpoPager';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoSecureStorage } from './expoSecureStorage';
import { expoTextSharing } from './expoTextSharing';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';

export const expoDeviceServices: DeviceServices = {
  audioOutput: expoAudioOutput,
  backgroundTask: expoBackgroundTask,
  calendar: expoCalendar,
  dateTimePicker: expoDateTimePicker,
  fileSharing: expoFileSharing,
  fileStorage: expoFileStorage,
  keyValueStorage: AsyncStorage,
  localNotifications: expoLocalNotifications,
  LottiePlayer: ExpoLottiePlayer,
  photoPicker: expoPhotoPicker,
  Pager: ExpoPager,
  secureStorage: expoSecureStorage,
  VideoPlayer: ExpoVideoPlayer,
  textSharing: expoTextSharing,
};
