import { DownloadQueue } from './DownloadQueue';
import type { AuthSession } from '../../models/authSession';
import { CATEGORIES } from '../../models/categories';
import { getMediaFileName, listRequiredPaths } from '../../models/downloads';
import { getRemoteMediaSource, type MediaSource } from '../api/media';
import { createObservable } from '../createObservable';
import { createSequentialRunner } from '../createSequentialRunner';
import type { DeviceServices } from '../device';
import { loadBundle } from '../storage/bundleStorage';
import { readJson, writeJson } from '../storage/jsonStorage';
import { getUserKey } from '../storage/storageKeys';
import { assertAvailableSpace } from '../storage/storageSpace';
import { assertSignedIn, isSignedIn } from '../study/assertSignedIn';

const PUBLISH_INTERVAL_MS = 300;

/** One user's downloaded images, recordings and films. All categories share one directory. */
export class MediaStore {
  /** During a download it changes at most once in `PUBLISH_INTERVAL_MS`. */
  readonly storedFileNames = createObservable<ReadonlySet<string>>(new Set());
  readonly selectedFilmIds = createObservable<readonly string[]>([]);

  private readonly directoryPath: string;
  private readonly filmSelectionKey: string;
  private readonly runSequentially = createSequentialRunner();
  private readonly queue = new DownloadQueue((path, signal) => this.downloadFile(path, signal));
  private fileNames = new Set<string>();
  private isLoaded = false;
  private publishTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: Pick<DeviceServices, 'fileStorage' | 'keyValueStorage'>,
    private readonly authSession: AuthSession,
  ) {
    this.directoryPath = getUserKey(authSession.userId, 'media.v1/');
    this.filmSelectionKey = getUserKey(authSession.userId, 'selected-films.v1');
  }

  async load(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const [fileNames, filmIds] = await Promise.all([
      this.device.fileStorage.listFileNames(this.directoryPath),
      readJson<string[]>(this.device.keyValueStorage, this.filmSelectionKey),
    ]);
    this.isLoaded = true;
    this.fileNames = new Set(fileNames);
    this.selectedFilmIds.set(filmIds ?? []);
    this.publishFileNames();
  }

  /** The downloaded file if there is one, otherwise the server's. */
  readonly resolveSource = (path: string): MediaSource => {
    const fileName = getMediaFileName(path);
    return this.fileNames.has(fileName)
      ? { uri: this.device.fileStorage.getFileUri(this.directoryPath + fileName) }
      : getRemoteMediaSource(path);
  };

  /** The next `synchronize` downloads these films and removes the others. */
  selectFilms(filmIds: string[]): Promise<void> {
    this.selectedFilmIds.set(filmIds);
    return writeJson(this.device.keyValueStorage, this.filmSelectionKey, filmIds);
  }

  /** Removes unreferenced files, then downloads those of `requiredPaths` that are missing. */
  synchronize(requiredPaths: string[], signal: AbortSignal): Promise<void> {
    return this.runSequentially(async () => {
      await this.load();
      try {
        await this.removeUnreferencedFiles(requiredPaths, signal);
        const missingPaths = requiredPaths.filter(
          (path) => !this.fileNames.has(getMediaFileName(path)),
        );
        await this.queue.downloadFiles(missingPaths, signal);
      } finally {
        this.publishFileNames();
      }
    });
  }

  private async removeUnreferencedFiles(
    requiredPaths: string[],
    signal: AbortSignal,
  ): Promise<void> {
    const unreferencedNames = new Set(this.fileNames);
    const keepFiles = (paths: string[]) =>
      paths.forEach((path) => unreferencedNames.delete(getMediaFileName(path)));

    keepFiles(requiredPaths);
    for (const category of CATEGORIES) {
      if (unreferencedNames.size === 0) {
        return;
      }
      const stored = await loadBundle(this.device.fileStorage, this.authSession.userId, category);
      keepFiles(stored ? listRequiredPaths(stored.bundle, this.selectedFilmIds.get()) : []);
    }
    for (const fileName of unreferencedNames) {
      // After an abort `requiredPaths` is out of date.
      if (signal.aborted) {
        return;
      }
      this.fileNames.delete(fileName);
      this.schedulePublication();
      await this.device.fileStorage.removeFile(this.directoryPath + fileName);
    }
  }

  private async downloadFile(path: string, signal: AbortSignal): Promise<void> {
    const { fileStorage } = this.device;
    const fileName = getMediaFileName(path);
    const filePath = this.directoryPath + fileName;

    await assertAvailableSpace(fileStorage);
    assertSignedIn(this.authSession);
    await fileStorage.downloadFile(getRemoteMediaSource(path), filePath, signal);
    if (isSignedIn(this.authSession)) {
      this.fileNames.add(fileName);
      this.schedulePublication();
    } else {
      // The file may have arrived after sign-out removed the user's directory.
      await fileStorage.removeFile(filePath);
    }
  }

  private schedulePublication(): void {
    this.publishTimer ??= setTimeout(() => this.publishFileNames(), PUBLISH_INTERVAL_MS);
  }

  private publishFileNames(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.storedFileNames.set(new Set(this.fileNames));
  }
}
