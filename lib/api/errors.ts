import { isAxiosError } from 'axios';

/**
 * A failed request, in a form that Redux can store. `code` is the server's, or else `offline`,
 * `timeout` or `unexpected`.
 */
export interface ApiError {
  code: string;
  status?: number;
  fields?: { field: string; code: string }[];
  retryAfterSeconds?: number;
  remainingAttempts?: number;
}

/** A proxy answers with these while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    typeof value.code === 'string'
  );
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return isApiError(error) ? error : { code: 'unexpected' };
  if (error.code === 'ERR_CANCELED') return { code: 'unexpected' };
  if (error.code === 'ETIMEDOUT') return { code: 'timeout' };
  if (!error.response) return { code: 'offline' };
  const { status, data } = error.response;
  if (isApiError(data)) return { ...data, status };
  return { code: GATEWAY_STATUSES.includes(status) ? 'offline' : 'unexpected', status };
}

export function isNotAvailableError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}

const COMMON_MESSAGES: Record<string, string> = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'This is taking too long. Try again.',
  forbidden: 'Not available. Your role can’t do this.',
  not_found: 'Not available. It was removed, or your role can’t see it.',
};

/** Returns the user's message for `error`. `messagesByCode` holds the codes of one feature. */
export function getErrorMessage(error: unknown, messagesByCode: Record<string, string> = {}) {
  const { code } = toApiError(error);
  return messagesByCode[code] ?? COMMON_MESSAGES[code] ?? 'Something went wrong. Try again.';
}
