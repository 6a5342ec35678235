export const MAX_CONCURRENT_DOWNLOADS = 4;

/** This many failures in a row mean that the connection, the server or the disk is the cause. */
const MAX_CONSECUTIVE_FAILURES = 8;

/** Downloads many files, a few at a time. A file that keeps failing does not block the others. */
export class DownloadQueue {
  private readonly failureCountByPath = new Map<string, number>();

  constructor(
    private readonly downloadFile: (path: string, signal: AbortSignal) => Promise<void>,
  ) {}

  /** Settles when no download is in flight. Rejects with the latest error if any file failed. */
  async downloadFiles(paths: string[], signal: AbortSignal): Promise<void> {
    const pendingPaths = [...paths].sort(
      (first, second) => this.getFailureCount(first) - this.getFailureCount(second),
    );
    const errors: unknown[] = [];
    let consecutiveFailureCount = 0;

    const runWorker = async () => {
      while (!signal.aborted && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
        const path = pendingPaths.shift();
        if (path === undefined) {
          return;
        }
        try {
          await this.downloadFile(path, signal);
          consecutiveFailureCount = 0;
        } catch (error) {
          if (!signal.aborted) {
            errors.push(error);
            consecutiveFailureCount += 1;
            this.failureCountByPath.set(path, this.getFailureCount(path) + 1);
          }
        }
      }
    };

    await Promise.all(Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, runWorker));
    if (errors.length > 0) {
      throw errors.pop();
    }
  }

  private getFailureCount(path: string): number {
    return this.failureCountByPath.get(path) ?? 0;
  }
}
