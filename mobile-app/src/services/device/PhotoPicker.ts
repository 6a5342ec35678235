export interface PickedPhoto {
  /** Shows the photo before it is uploaded. */
  uri: string;
  byteSize: number;
  /** The value of a multipart field. React Native reads a `{ uri, name, type }` from disk. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Asks for photo access if needed, then shows the system's picker. */
  pickPhoto: () => Promise<PickedPhoto | 'cancelled' | 'denied'>;
  /** Opens the system settings in which the user can allow photo access. */
  openSettings: () => Promise<void>;
  /** Removes the app's copies of all picked photos. */
  removeCopies: () => Promise<void>;
}
