import { downloadBundle } from './bundleDownload';
import { isConnectionError } from './errors';
import { createBundle } from '../../../testing/downloads';
import { mockApi } from '../../../testing/fakeApi';

const bundle = createBundle();
const request = { category: 'car', locale: 'en', signal: new AbortController().signal } as const;

jest.useFakeTimers();

test('a download that progresses for a minute completes', async () => {
  mockApi(({ onDownloadProgress, timeout }) => {
    for (let step = 1; step <= 6; step += 1) {
      jest.advanceTimersByTime(10_000);
      onDownloadProgress({ progress: step / 6 });
    }
    return timeout ? 'connectionError' : { data: bundle, headers: { etag: '"1"' } };
  });

  expect(await downloadBundle(request)).toEqual({ etag: '"1"', bundle });
});

test('a download without progress for 15 seconds is a connection error', async () => {
  mockApi(() => {
    jest.advanceTimersByTime(15_000);
    return { data: bundle };
  });

  expect(await downloadBundle(request).catch(isConnectionError)).toBe(true);
});
