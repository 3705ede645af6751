import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGroup, CardSlice } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StateMessage } from '@/components/common/StateMessage';
import { DEAL_STATUSES } from '@/constants/dealStatuses';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { formatMoney } from '@/lib/format/money';
import { getId } from '@/lib/records';
import { type Deal, useListDealsInfiniteQuery } from '@/services/dealsApi';
import { type Thread, useListDealSuggestionsQuery } from '@/services/inboxApi';

const SECTION_LABELS = { subject: 'Named in the subject', sender: 'From this broker' };

type DealChoice = Pick<Deal, 'id' | 'merchantName' | 'brokerName' | 'amountRequested' | 'status'>;

interface DealPickerProps {
  thread: Thread;
  disabled: boolean;
  onSelect(dealId: string): void;
}

export function DealPicker({ thread, disabled, onSelect }: DealPickerProps) {
  const [search, setSearch] = useState('');
  const query = useListDealsInfiniteQuery({ search: search || undefined });
  const suggestions = useListDealSuggestionsQuery({ threadId: thread.id });
  const suggestedDeals = search ? [] : (suggestions.currentData?.items ?? []);

  const renderChoice = (deal: DealChoice) => (
    <ListRow
      key={deal.id}
      title={deal.merchantName}
      subtitle={[
        deal.brokerName,
        formatMoney(deal.amountRequested),
        DEAL_STATUSES[deal.status].label,
      ].join(' · ')}
      isSelected={deal.id === thread.dealId}
      disabled={disabled}
      onPress={() => onSelect(deal.id)}
    />
  );

  function renderSuggestions([reason, label]: [string, string]) {
    const deals = suggestedDeals.filter((deal) => deal.reason === reason);
    if (deals.length === 0) return null;
    return (
      <View key={reason} style={styles.section}>
        <SectionLabel>{label}</SectionLabel>
        <CardGroup>{deals.map(renderChoice)}</CardGroup>
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search deals" search={search} onSearch={setSearch} />
      </View>
      <PagedList
        // Suggestions that arrived later would push the list down under the user's finger.
        query={suggestions.isLoading ? { ...query, currentData: undefined } : query}
        subject="your deals"
        getKey={getId}
        rowGap={0}
        ListHeaderComponent={
          suggestedDeals.length > 0 ? (
            <View style={styles.header}>
              {Object.entries(SECTION_LABELS).map(renderSuggestions)}
              <SectionLabel>All deals</SectionLabel>
            </View>
          ) : null
        }
        renderRow={(deal, index, deals) => (
          <CardSlice isFirst={index === 0} isLast={index === deals.length - 1}>
            {renderChoice(deal)}
          </CardSlice>
        )}
        emptyState={
          <StateMessage
            icon="briefcase-outline"
            title={search ? 'No matching deals' : 'No deals yet'}
            message={search ? 'Try another name.' : 'Add the deal on the web, then link it here.'}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  header: { gap: SPACING.lg, marginBottom: SPACING.sm },
  section: { gap: SPACING.sm },
});
