export interface Moment {
  time: number;
  /** Whether flashing lamps are lit. They always are in a still picture. */
  isFlashOn: boolean;
  showsRoutes: boolean;
}
