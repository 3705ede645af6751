import { useCallback, useMemo, useState } from 'react';
import type { ViewToken } from 'react-native';

import { keepRowOrder } from '@/lib/rowOrder';

/**
 * Stops live changes from moving a list. While it is touched or scrolled past its first row, its
 * rows update in place, and new or reordered rows wait. Spread `stableListProps` on the FlatList.
 */
export function useStableRows<Row>(latestRows: Row[], getKey: (row: Row) => string) {
  const [touchedRows, setTouchedRows] = useState<Row[]>();
  const [isAtTop, setIsAtTop] = useState(true);
  const [order, setOrder] = useState({ source: latestRows, rows: latestRows });

  if (isAtTop && !touchedRows) {
    if (order.rows !== latestRows) setOrder({ source: latestRows, rows: latestRows });
  } else if (order.source !== latestRows) {
    setOrder({ source: latestRows, rows: keepRowOrder(order.rows, latestRows, getKey) });
  }

  const rows = useMemo(() => {
    if (order.rows === latestRows) return latestRows;
    // A removed row stays in the list until the touch ends.
    const shownKeys = new Set([...latestRows, ...(touchedRows ?? [])].map(getKey));
    return order.rows.filter((row) => shownKeys.has(getKey(row)));
  }, [getKey, latestRows, order.rows, touchedRows]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      // No row is viewable while another screen covers the list, which has not moved.
      if (viewableItems.length > 0) setIsAtTop(viewableItems.some(({ index }) => index === 0));
    },
    [],
  );

  const onTouchEnd = () => setTouchedRows(undefined);
  const [firstRow, latestFirstRow] = [rows[0], latestRows[0]];
  return {
    rows,
    isAtTop,
    hasWaitingRows:
      !isAtTop && !!firstRow && !!latestFirstRow && getKey(firstRow) !== getKey(latestFirstRow),
    stableListProps: {
      onViewableItemsChanged,
      onTouchStart: () => setTouchedRows(rows),
      onTouchEnd,
      onTouchCancel: onTouchEnd,
    },
  };
}
