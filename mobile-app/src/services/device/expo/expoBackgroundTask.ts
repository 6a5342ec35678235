import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '..';

const TASK_NAME = 'poll-notifications';
const MINIMUM_INTERVAL_MIN = 15;

export const expoBackgroundTask: BackgroundTask = {
  define(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },

  async register() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
    }
  },
};
