const FIRST_DELAY_MS = 150;
const SECOND_DELAY_MS = 750;
const MAX_DELAY_MS = 4000;

/**
 * Collects items and passes them to `onBatch` in batches. A lone item waits briefly; the delay
 * doubles for as long as items keep arriving, so that a burst of any size makes few batches.
 */
export function createBatcher<Item>(onBatch: (items: Item[]) => void) {
  let pendingItems: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushPendingItems(nextDelayMs: number) {
    const items = pendingItems;
    pendingItems = [];
    timer = undefined;
    if (items.length === 0) return;
    timer = setTimeout(
      () => flushPendingItems(Math.min(nextDelayMs * 2, MAX_DELAY_MS)),
      nextDelayMs,
    );
    onBatch(items);
  }

  return {
    add(items: readonly Item[]) {
      pendingItems.push(...items);
      timer ??= setTimeout(() => flushPendingItems(SECOND_DELAY_MS), FIRST_DELAY_MS);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
      pendingItems = [];
    },
  };
}
