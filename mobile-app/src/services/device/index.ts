import type { ComponentType } from 'react';

import type { AudioOutput } from './AudioOutput';
import type { BackgroundTask } from './BackgroundTask';
import type { DateTimePicker } from './DateTimePicker';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage, SecureStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { LottiePlayerProps } from './LottiePlayer';

export type * from './AudioOutput';
export type * from './BackgroundTask';
export type * from './DateTimePicker';
export type * from './FileStorage';
export type * from './KeyValueStorage';
export type * from './LocalNotifications';
export type * from './LottiePlayer';

/** Everything that needs the phone's native modules. The entry point provides the implementations. */
export interface DeviceServices {
  audioOutput: AudioOutput;
  backgroundTask: BackgroundTask;
  dateTimePicker: DateTimePicker;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  LottiePlayer: ComponentType<LottiePlayerProps>;
  secureStorage: SecureStorage;
}
