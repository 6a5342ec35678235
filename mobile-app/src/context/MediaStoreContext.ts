import { createRequiredContext } from './createRequiredContext';
import type { MediaStore } from '../services/downloads/MediaStore';

/** `CourseProvider` provides it. Staff download nothing and have no store. */
export const [MediaStoreContext, useMediaStore] =
  createRequiredContext<MediaStore>('MediaStoreContext');
