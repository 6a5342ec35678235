import type { PickedPhoto } from '../device';
import { uploadPhoto } from './generated';
import { sendWithStallTimeout } from './sendWithStallTimeout';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** Returns the photo's media path, and reports progress from 0 to 1. */
export async function uploadPickedPhoto(
  photo: PickedPhoto,
  onProgress: (progress: number) => void,
): Promise<string> {
  // The DOM's types lack React Native's form part, which the default serializer turns into JSON.
  const file = photo.formPart as Blob;
  const formData = new FormData();
  formData.append('file', file);

  const response = await sendWithStallTimeout((options, reportProgress) =>
    uploadPhoto({
      ...options,
      body: { file },
      bodySerializer: () => formData,
      onUploadProgress: ({ progress = 0 }) => {
        reportProgress();
        onProgress(progress);
      },
    }),
  );
  return response.data.path;
}
