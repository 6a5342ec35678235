/** One task that the system runs now and then while the app is closed. */
export interface BackgroundTask {
  /** Must be called while the bundle loads, because the system starts the task without a UI. */
  define: (runTask: () => Promise<void>) => void;
  register: () => Promise<void>;
}
