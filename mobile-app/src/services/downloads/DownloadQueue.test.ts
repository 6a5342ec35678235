import { DownloadQueue, MAX_CONCURRENT_DOWNLOADS } from './DownloadQueue';

const paths = Array.from({ length: 100 }, (_, index) => `/media/course/${index}.svg`);
const { signal } = new AbortController();

/** Returns a queue in which `failingPaths` fail, and the set that collects the others. */
function createQueue(failingPaths: string[]) {
  const downloadedPaths = new Set();
  const queue = new DownloadQueue(async (path) => {
    if (failingPaths.includes(path)) {
      throw new Error('Status 404');
    }
    downloadedPaths.add(path);
  });
  return { queue, downloadedPaths };
}

test('the number of downloads in flight is bounded', () => {
  const downloadFile = jest.fn(() => new Promise(() => undefined));

  void new DownloadQueue(downloadFile).downloadFiles(paths, signal);

  expect(downloadFile).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOADS);
});

test('a failed file is reported after the others are downloaded', async () => {
  const { queue, downloadedPaths } = createQueue([paths[0]]);

  await expect(queue.downloadFiles(paths, signal)).rejects.toThrow('404');

  expect(downloadedPaths.size).toBe(99);
});

test('the queue stops early when every download fails', async () => {
  const downloadFile = jest.fn().mockRejectedValue(new Error('Offline'));

  await expect(new DownloadQueue(downloadFile).downloadFiles(paths, signal)).rejects.toThrow();

  expect(downloadFile.mock.calls.length).toBeLessThan(12);
});

test('files that stopped one run do not block the next', async () => {
  const { queue, downloadedPaths } = createQueue(paths.slice(0, 11));
  await expect(queue.downloadFiles(paths, signal)).rejects.toThrow('404');

  await expect(queue.downloadFiles(paths, signal)).rejects.toThrow('404');

  expect(downloadedPaths.size).toBe(89);
});

test('no download starts after an abort', async () => {
  const controller = new AbortController();
  const downloadFile = jest.fn(async () => controller.abort());

  await new DownloadQueue(downloadFile).downloadFiles(paths, controller.signal);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});
