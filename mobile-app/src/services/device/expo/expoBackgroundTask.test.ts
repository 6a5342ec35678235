import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from './expoBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

test('a task that throws is reported as failed', async () => {
  expoBackgroundTask.define(() => Promise.reject(new Error('No connection')));
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

test('the task is registered with an interval of 15 minutes', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);

  await expoBackgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith('poll-notifications', { minimumInterval: 15 });
});

test('the task is not registered where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await expoBackgroundTask.register();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
