const RECORD_ID_NAMES = ['dealId', 'threadId', 'aiThreadId', 'notificationId'] as const;

export type RecordIdName = (typeof RECORD_ID_NAMES)[number];

/** The arguments that decide how a query is cached and refetched. */
export type QueryArguments = Partial<Record<RecordIdName | 'search', string>>;

/** Returns undefined for a query that is not about one record. */
export function findRecordIdName(queryArguments: QueryArguments = {}) {
  return RECORD_ID_NAMES.find((name) => queryArguments[name]);
}
