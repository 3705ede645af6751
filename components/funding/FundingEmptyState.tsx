import type { ComponentProps } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import type { FundingFilter } from '@/services/fundingApi';

const FILTER_MESSAGES: Record<FundingFilter, ComponentProps<typeof StateMessage>> = {
  active: {
    icon: 'wallet-outline',
    title: 'No active deals',
    message: 'Every funded deal is paid off.',
  },
  returns: {
    icon: 'checkmark-done-outline',
    tone: 'green',
    title: 'No returns to work',
    message: 'A deal appears here while it has a returned payment and is behind.',
  },
  renewal_ready: {
    icon: 'refresh-outline',
    title: 'No renewals yet',
    message: 'A deal is ready once it’s half paid, with no return in 30 days.',
  },
  paid_off: {
    icon: 'flag-outline',
    title: 'Nothing paid off yet',
    message: 'A deal moves here when its balance reaches zero.',
  },
};

interface FundingEmptyStateProps {
  filter?: FundingFilter;
  isSearching: boolean;
  isBookEmpty: boolean;
  onClearFilter(): void;
}

export function FundingEmptyState(props: FundingEmptyStateProps) {
  const { filter, isSearching, isBookEmpty, onClearFilter } = props;
  if (isSearching && !isBookEmpty) {
    return (
      <StateMessage
        icon="search-outline"
        title="No matching deals"
        message={filter ? 'Try another name, or look beyond this filter.' : 'Try another name.'}
        action={filter && { label: 'Search all funded deals', onPress: onClearFilter }}
      />
    );
  }
  if (filter && !isBookEmpty) return <StateMessage {...FILTER_MESSAGES[filter]} />;
  return (
    <StateMessage
      icon="wallet-outline"
      title="No funded deals yet"
      message="Open a case with an accepted offer and set its status to Funded."
    />
  );
}
