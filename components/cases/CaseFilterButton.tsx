import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button } from '@/components/common/Button';
import { HeaderButton } from '@/components/common/HeaderButton';
import { Sheet } from '@/components/common/Sheet';
import { type CaseFilters, countActiveFilters, EMPTY_CASE_FILTERS } from '@/lib/caseFilters';

import { BrokerPicker } from './BrokerPicker';
import { CaseFilterFields } from './CaseFilterFields';

interface CaseFilterButtonProps {
  filters: CaseFilters;
  onApply(filters: CaseFilters): void;
}

/** Opens the filter sheet. Its choices take effect with "Show cases". */
export function CaseFilterButton({ filters, onApply }: CaseFilterButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [isChoosingBroker, setIsChoosingBroker] = useState(false);
  const [pendingFilters, setPendingFilters] = useState(filters);
  const activeCount = countActiveFilters(filters);

  // Closing the broker step only returns to the filters.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));

  function openSheet() {
    setPendingFilters(filters);
    setIsOpen(true);
  }

  function changeFilters(changes: Partial<CaseFilters>) {
    setPendingFilters({ ...pendingFilters, ...changes });
    setIsChoosingBroker(false);
  }

  function applyFilters() {
    onApply(pendingFilters);
    setIsOpen(false);
  }

  return (
    <>
      <HeaderButton
        icon="options-outline"
        label={activeCount ? `Filter cases, ${activeCount} in use` : 'Filter cases'}
        badgeCount={activeCount}
        onPress={openSheet}
      />
      {isChoosingBroker ? (
        <Sheet hasList isOpen={isOpen} title="Broker" onClose={() => setIsChoosingBroker(false)}>
          <BrokerPicker
            selectedId={pendingFilters.broker?.id}
            onSelect={(broker) => changeFilters({ broker })}
          />
        </Sheet>
      ) : (
        <Sheet
          isOpen={isOpen}
          title="Filter cases"
          followsEnd={pendingFilters.receivedPeriod === 'custom'}
          onClose={() => setIsOpen(false)}
          titleAction={
            <Button
              variant="text"
              label="Reset"
              onPress={() => setPendingFilters(EMPTY_CASE_FILTERS)}
            />
          }
          footer={<Button label="Show cases" onPress={applyFilters} />}
        >
          <CaseFilterFields
            filters={pendingFilters}
            onChange={changeFilters}
            onChooseBroker={() => setIsChoosingBroker(true)}
          />
        </Sheet>
      )}
    </>
  );
}
