export type SessionEndReason = 'account_deactivated' | 'session_expired';

/** A session that ended without a sign-out, and that has not been shown to the user yet. */
export interface AccountNotice {
  reason: SessionEndReason;
  email: string;
}

export function formatAccountNotices(notices: AccountNotice[]): string {
  return notices
    .map(({ reason, email }) =>
      reason === 'account_deactivated'
        ? `${email} was deactivated, so it was removed from this phone.`
        : `The session for ${email} has ended. Sign in again to continue.`,
    )
    .join('\n');
}
