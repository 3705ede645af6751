import { getErrorMessage, toApiError } from './api/errors';
import { formatCount, formatDuration } from './format/text';

export const INVALID_EMAIL_MESSAGE = 'Enter your full work email, like name@company.com.';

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
    too_many_codes: `You’ve asked for too many codes. ${retryAdvice}`,
    too_many_wrong_passwords: `Too many wrong passwords. ${retryAdvice}`,
    too_many_unknown_emails: `Too many attempts from this network. ${retryAdvice}`,
  });
}
