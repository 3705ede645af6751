type GetKey<Row> = (row: Row) => string;

/** A row that moved between two page requests is on both pages. The earlier one is kept. */
export function removeDuplicateRows<Row>(rows: Row[], getKey: GetKey<Row>): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    if (!rowsByKey.has(getKey(row))) rowsByKey.set(getKey(row), row);
  }
  return [...rowsByKey.values()];
}

/**
 * Updates `previousRows` from `latestRows` without moving any. New rows are added at the end only,
 * as a next page's are. Removed rows stay in the result, so that each keeps its index.
 */
export function keepRowOrder<Row>(
  previousRows: Row[],
  latestRows: Row[],
  getKey: GetKey<Row>,
): Row[] {
  const latestByKey = new Map(latestRows.map((row) => [getKey(row), row]));
  const previousKeys = previousRows.map(getKey);
  const lastCommonKey = previousKeys.filter((key) => latestByKey.has(key)).at(-1);
  if (lastCommonKey === undefined) return latestRows;

  const updatedRows = previousRows.map((row) => latestByKey.get(getKey(row)) ?? row);
  const laterRows = latestRows.slice([...latestByKey.keys()].indexOf(lastCommonKey) + 1);
  return removeDuplicateRows([...updatedRows, ...laterRows], getKey);
}
