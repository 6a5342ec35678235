import { AxiosError, isCancel } from 'axios';

import type { PickedPhoto } from '../device';
import { REQUEST_TIMEOUT_MS } from './client';
import { uploadPhoto } from './generated';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/**
 * Returns the photo's media path, and reports progress from 0 to 1. The timeout counts from the
 * latest progress, so a slow upload completes and a stalled one fails.
 */
export async function uploadPickedPhoto(
  photo: PickedPhoto,
  onProgress: (progress: number) => void,
): Promise<string> {
  // The DOM's types lack React Native's form part, which the default serializer turns into JSON.
  const file = photo.formPart as Blob;
  const formData = new FormData();
  formData.append('file', file);

  const abortController = new AbortController();
  const startTimer = () => setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();

  try {
    const response = await uploadPhoto({
      body: { file },
      bodySerializer: () => formData,
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(progress);
      },
    });
    return response.data.path;
  } catch (error) {
    if (isCancel(error)) {
      const message = `The upload made no progress for ${REQUEST_TIMEOUT_MS} ms`;
      throw new AxiosError(message, AxiosError.ETIMEDOUT);
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
