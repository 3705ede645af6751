import { createBatcher } from '@/lib/batcher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the batcher flushes 500 items that arrive over 10 seconds in 6 batches', () => {
  const batches = [];
  const batcher = createBatcher((items) => batches.push(items));

  for (let item = 0; item < 500; item++) {
    batcher.add([item]);
    jest.advanceTimersByTime(20);
  }
  jest.runAllTimers();

  expect(batches.flat()).toHaveLength(500);
  expect(batches).toHaveLength(6);
});

test('after a burst, the delay is 150 ms again', () => {
  const onBatch = jest.fn();
  const batcher = createBatcher(onBatch);
  batcher.add(['first']);
  jest.runAllTimers();

  batcher.add(['second']);
  jest.advanceTimersByTime(150);

  expect(onBatch).toHaveBeenLastCalledWith(['second']);
});
