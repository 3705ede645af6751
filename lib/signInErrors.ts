import { MAX_ACCOUNT_COUNT } from '@/constants/limits';

import { getErrorMessage, toApiError } from './api/errors';
import { formatCount, formatDuration } from './format/text';

export const INVALID_EMAIL_MESSAGE = 'Enter your full work email, like name@company.com.';
export const ACCOUNT_LIMIT_MESSAGE = `This phone holds up to ${MAX_ACCOUNT_COUNT} accounts. Remove one to add another.`;

export function getSignInErrorMessage(error: unknown): string {
  const { remainingAttempts = 0, retryAfterSeconds = 0, fields } = toApiError(error);
  const retryAdvice = `Try again in ${formatDuration(retryAfterSeconds)}.`;
  const codeBlocked = 'Too many wrong tries. Send a new code to continue.';
  if (fields?.some(({ field }) => field === 'email')) {
    return INVALID_EMAIL_MESSAGE;
  }
  return getErrorMessage(error, {
    unknown_email: 'No workspace account uses this email. Ask your administrator to add you.',
    wrong_code: remainingAttempts
      ? `That code isn’t right. ${formatCount(remainingAttempts, 'try', 'tries')} left.`
      : codeBlocked,
    code_blocked: codeBlocked,
    code_expired: 'That code has expired. Send a new one to continue.',
    wrong_password: 'That password isn’t right. Try again, or sign in with a code.',
    account_limit: ACCOUNT_LIMIT_MESSAGE,
    google_cancelled: 'Google sign-in was canceled. Try again, or use a code or your password.',
    google_not_configured:
      'Google sign-in isn’t set up for your company. Use a code or your password.',
    google_wrong_domain:
      'That isn’t your company’s Google account. Choose your work account and try again.',
    google_unknown_user:
      'No workspace account uses that Google address. Ask your administrator to add you.',
    google_account_mismatch:
      'This email is linked to a different Google account. Use a code or your password.',
    google_expired: 'Google sign-in took too long. Try again.',
    google_failed: 'Google couldn’t sign you in. Try again, or use a code or your password.',
    too_many_google_requests: 'Too many attempts from this network. Try again in a few minutes.',
    too_many_codes: `You’ve asked for too many codes. ${retryAdvice}`,
    too_many_wrong_passwords: `Too many wrong passwords. ${retryAdvice}`,
    too_many_unknown_emails: `Too many attempts from this network. ${retryAdvice}`,
  });
}
