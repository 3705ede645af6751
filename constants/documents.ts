export const DOCUMENT_KIND_LABELS = {
  statement: 'Bank statement',
  application: 'Application',
  contract: 'Contract',
  other: 'Other',
} as const;

export const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;
export const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
