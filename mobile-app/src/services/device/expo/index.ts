import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '..';
import { expoAudioOutput } from './expoAudioOutput';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoDateTimePicker } from './expoDateTimePicker';
import { expoFileStorage } from './expoFileStorage';
import { expoLocalNotifications } from './expoLocalNotifications';
import { ExpoLottiePlayer } from './ExpoLottiePlayer';
import { expoSecureStorage } from './expoSecureStorage';

export const expoDeviceServices: DeviceServices = {
  audioOutput: expoAudioOutput,
  backgroundTask: expoBackgroundTask,
  dateTimePicker: expoDateTimePicker,
  fileStorage: expoFileStorage,
  keyValueStorage: AsyncStorage,
  localNotifications: expoLocalNotifications,
  LottiePlayer: ExpoLottiePlayer,
  secureStorage: expoSecureStorage,
};
