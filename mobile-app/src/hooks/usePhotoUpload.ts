import { useState } from 'react';

import { uploadPickedPhoto } from '../services/api/photoUpload';
import type { PickedPhoto } from '../services/device';

const uploadedPaths = new WeakMap<PickedPhoto, string>();

interface PhotoUpload {
  /** From 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  /** Returns the media path, or null without a photo. A photo is uploaded once, also on a retry. */
  uploadPhoto: (photo: PickedPhoto | null) => Promise<string | null>;
}

export function usePhotoUpload(): PhotoUpload {
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function uploadPhoto(photo: PickedPhoto | null): Promise<string | null> {
    if (!photo) {
      return null;
    }
    setUploadProgress(0);
    try {
      const path = uploadedPaths.get(photo) ?? (await uploadPickedPhoto(photo, setUploadProgress));
      uploadedPaths.set(photo, path);
      return path;
    } finally {
      setUploadProgress(null);
    }
  }

  return { uploadProgress, uploadPhoto };
}
