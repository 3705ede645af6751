import { clock } from '@/adapters/clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the wall time follows the system time', () => {
  jest.setSystemTime(Date.UTC(2027, 0, 8));

  expect(clock.getWallTime()).toBe(Date.UTC(2027, 0, 8));
});

test('the monotonic time counts milliseconds, also when the system time is set back', () => {
  const startTime = clock.getMonotonicTime();

  jest.advanceTimersByTime(1000);
  jest.setSystemTime(0);

  expect(clock.getMonotonicTime() - startTime).toBe(1000);
});
