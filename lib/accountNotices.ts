interface Notice {
  reason: 'account_deactivated' | 'session_expired';
  email: string;
}

export function formatAccountNotices(notices: Notice[]): string {
  return notices
    .map(({ reason, email }) =>
      reason === 'account_deactivated'
        ? `${email} was deactivated, so it was removed from this phone.`
        : `The session for ${email} has ended. Sign in again to continue.`,
    )
    .join('\n');
}
