import type { FileStorage } from '../device';

/** Downloads leave this much free, so that test results can still be saved. */
const RESERVED_BYTES = 20_000_000;

export class StorageFullError extends Error {}

export async function assertAvailableSpace(fileStorage: FileStorage): Promise<void> {
  const availableBytes = await fileStorage.getAvailableBytes();
  if (availableBytes < RESERVED_BYTES) {
    throw new StorageFullError(
      `${availableBytes} bytes are available; downloads need ${RESERVED_BYTES}.`,
    );
  }
}
