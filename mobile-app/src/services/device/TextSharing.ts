export interface TextSharing {
  /** Opens the system's share sheet. Dismissing it is no error. */
  shareText: (message: string) => Promise<void>;
}
