import type { Clock } from '@/lib/adapters/clock';

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
