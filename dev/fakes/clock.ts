export function createFakeClock() {
  let elapsedMs = 0;
  let wallOffsetMs = 0;
  return {
    getWallTime: () => Date.now() + elapsedMs + wallOffsetMs,
    getMonotonicTime: () => performance.now() + elapsedMs,
    advanceTime: (durationMs: number) => void (elapsedMs += durationMs),
    /** Changes the date and time, as the user can in the system's settings. */
    shiftWallTime: (offsetMs: number) => void (wallOffsetMs += offsetMs),
  };
}
