import { useCallback } from 'react';

import { CaseChips } from '@/components/cases/CaseChips';
import { CaseFilterButton } from '@/components/cases/CaseFilterButton';
import { CaseRow } from '@/components/cases/CaseRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { StateMessage } from '@/components/common/StateMessage';
import { TabHeader } from '@/components/common/TabHeader';
import { useCases } from '@/hooks/useCases';
import { EMPTY_CASE_FILTERS } from '@/lib/caseFilters';
import type { ScreenProps } from '@/lib/navigation';
import { getId } from '@/lib/records';
import type { Deal } from '@/services/dealsApi';

export function CasesScreen({ navigation }: ScreenProps<'Cases'>) {
  const { query, search, setSearch, filters, setFilters, isFiltered } = useCases();
  const openDeal = useCallback(
    (deal: Deal) => navigation.navigate('Deal', { dealId: deal.id }),
    [navigation],
  );

  function clearFilters() {
    setSearch('');
    setFilters(EMPTY_CASE_FILTERS);
  }

  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader title="Cases">
          <SearchField
            isOnHeader
            placeholder="Search merchant or broker"
            search={search}
            onSearch={setSearch}
          />
          <CaseFilterButton filters={filters} onApply={setFilters} />
        </TabHeader>
      }
    >
      <CaseChips filters={filters} onChange={setFilters} />
      <PagedList
        testID="case-list"
        query={query}
        subject="your cases"
        getKey={getId}
        renderRow={(deal) => <CaseRow deal={deal} onPress={openDeal} />}
        emptyState={
          isFiltered ? (
            <StateMessage
              icon="search-outline"
              title="No matching cases"
              message="Try another name, or remove a filter."
              action={{ label: 'Show all cases', onPress: clearFilters }}
            />
          ) : (
            <StateMessage
              icon="briefcase-outline"
              title="No cases yet."
              message="New submissions appear here as soon as your team adds them."
            />
          )
        }
      />
    </Screen>
  );
}
