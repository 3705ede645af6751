export interface Clock {
  /** Milliseconds since the epoch. The user can change it. */
  getWallTime(): number;
  /** Milliseconds that never decrease. It may pause while the device sleeps. */
  getMonotonicTime(): number;
}
