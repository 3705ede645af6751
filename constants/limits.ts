export const REQUEST_TIMEOUT_MS = 15_000;
export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_SEARCH_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ACCOUNT_COUNT = 5;

/** Per account. Android's AsyncStorage holds 6 MB in all. */
export const MAX_CACHE_BYTES = 950_000;
/** Per account and record type. */
export const MAX_CACHED_RECORD_COUNT = 30;
/** Per account. The filter combinations of Cases would otherwise displace the records. */
export const MAX_CACHED_FILTER_COUNT = 5;

export const LOCK_TIMEOUT_MS = 5 * 60_000;
export const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60_000;
