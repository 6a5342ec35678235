import type { ComponentType } from 'react';

import type { AudioOutput } from './AudioOutput';
import type { BackgroundTask } from './BackgroundTask';
import type { Calendar } from './Calendar';
import type { DateTimePicker } from './DateTimePicker';
import type { FileSharing } from './FileSharing';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage, SecureStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { LottiePlayerProps } from './LottiePlayer';
import type { PagerProps } from './Pager';
import type { PhotoPicker } from './PhotoPicker';
import type { TextSharing } from './TextSharing';
import type { VideoPlayerProps } from './VideoPlayer';

export type * from './AudioOutput';
export type * from './BackgroundTask';
export type * from './Calendar';
export type * from './DateTimePicker';
export type * from './FileSharing';
export type * from './FileStorage';
export type * from './KeyValueStorage';
export type * from './LocalNotifications';
export type * from './LottiePlayer';
export type * from './Pager';
export type * from './VideoPlayer';
export type * from './TextSharing';
export type * from './PhotoPicker';

/** Everything that needs the phone's native modules. The entry point provides the implementations. */
export interface DeviceServices {
  audioOutput: AudioOutput;
  backgroundTask: BackgroundTask;
  calendar: Calendar;
  dateTimePicker: DateTimePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  LottiePlayer: ComponentType<LottiePlayerProps>;
  photoPicker: PhotoPicker;
  Pager: ComponentType<PagerProps>;
  secureStorage: SecureStorage;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  textSharing: TextSharing;
}
