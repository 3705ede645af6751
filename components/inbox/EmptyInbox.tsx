import { StateMessage } from '@/components/common/StateMessage';

interface EmptyInboxProps {
  isSearching: boolean;
  needsReply: boolean;
  /** Null when the workspace has no mailbox, and undefined until that is known. */
  mailboxAddress: string | null | undefined;
  onShowAll(): void;
}

export function EmptyInbox({
  isSearching,
  needsReply,
  mailboxAddress,
  onShowAll,
}: EmptyInboxProps) {
  const action = { label: 'Show all mail', onPress: onShowAll };
  if (isSearching) {
    return (
      <StateMessage
        icon="search-outline"
        title="No matching mail"
        message="Try a sender, a merchant or a word from the email."
        action={action}
      />
    );
  }
  if (needsReply) {
    return (
      <StateMessage
        icon="checkmark-done-outline"
        tone="green"
        title="All caught up"
        message="Nobody is waiting for a reply."
        action={action}
      />
    );
  }
  return (
    <StateMessage
      icon="mail-outline"
      title="No mail yet"
      message={
        mailboxAddress === null
          ? 'Email appears here once an admin connects your company’s mailbox on the web.'
          : `Email to ${mailboxAddress ?? 'your company’s mailbox'} appears here.`
      }
    />
  );
}
