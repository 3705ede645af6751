import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { HeaderButton } from '@/components/common/HeaderButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { TabHeader } from '@/components/common/TabHeader';
import { FundedDealRow } from '@/components/funding/FundedDealRow';
import { FundingChips } from '@/components/funding/FundingChips';
import { FundingEmptyState } from '@/components/funding/FundingEmptyState';
import { PortfolioFigures } from '@/components/funding/PortfolioFigures';
import { useBackButton } from '@/hooks/useBackButton';
import { useFundedDeals } from '@/hooks/useFundedDeals';
import type { ScreenProps } from '@/lib/navigation';
import type { FundedDeal } from '@/services/fundingApi';

const getDealId = (deal: FundedDeal) => deal.dealId;

export function FundingScreen({ navigation }: ScreenProps<'Funding'>) {
  const { query, summary, search, setSearch, filter, setFilter } = useFundedDeals();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const openFundedDeal = useCallback(
    ({ dealId }: FundedDeal) => navigation.navigate('FundedDeal', { dealId }),
    [navigation],
  );

  const closeSearch = useCallback(() => {
    setSearch('');
    setIsSearchOpen(false);
  }, [setSearch]);
  useBackButton(useIsFocused() && isSearchOpen ? closeSearch : undefined);

  // The search field replaces the figures, so that results stay above the keyboard.
  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader
          title="Funding"
          actions={
            <HeaderButton
              icon={isSearchOpen ? 'close' : 'search-outline'}
              label={isSearchOpen ? 'Close search' : 'Search funded deals'}
              onPress={isSearchOpen ? closeSearch : () => setIsSearchOpen(true)}
            />
          }
        >
          {isSearchOpen && (
            <SearchField
              isOnHeader
              autoFocus
              placeholder="Search merchant or broker"
              search={search}
              onSearch={setSearch}
            />
          )}
        </TabHeader>
      }
    >
      {!isSearchOpen && <PortfolioFigures summary={summary} />}
      <FundingChips value={filter} inReturnsCount={summary?.inReturnsCount} onChange={setFilter} />
      <PagedList
        testID="funded-deal-list"
        query={query}
        subject="your funded deals"
        getKey={getDealId}
        renderRow={(deal) => <FundedDealRow deal={deal} onPress={openFundedDeal} />}
        emptyState={
          <FundingEmptyState
            filter={filter}
            isSearching={Boolean(search)}
            isBookEmpty={summary?.fundedDealCount === 0}
            onClearFilter={() => setFilter(undefined)}
          />
        }
      />
    </Screen>
  );
}
