import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { StateMessage } from '@/components/common/StateMessage';
import { SPACING } from '@/constants/layout';
import type { FundedDealSections } from '@/hooks/useFundedDealSections';
import { formatCount } from '@/lib/format/text';
import { getId } from '@/lib/records';
import type { Payment } from '@/services/fundingApi';

import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import type { SectionListProps } from './sectionListProps';

const SECTION_TEXTS = {
  ledger: {
    skippedName: 'newer payment',
    emptyState: {
      icon: 'receipt-outline',
      title: 'No payments yet',
      message: 'Debits appear here once they’re sent. See Schedule for what’s coming.',
    },
  },
  schedule: {
    skippedName: 'earlier payment',
    emptyState: {
      icon: 'calendar-outline',
      title: 'Nothing scheduled',
      message: 'Every scheduled payment has been sent. See Ledger for the results.',
    },
  },
} as const;

interface PaymentListProps extends SectionListProps {
  section: keyof typeof SECTION_TEXTS;
  query: FundedDealSections['paymentsQuery'];
  paymentCount: number;
  highlightedId?: string;
  onShowSkipped(): void;
}

export function PaymentList(props: PaymentListProps) {
  const { listRef, scrollProps, header, section, query } = props;
  const { paymentCount, highlightedId, onShowSkipped } = props;
  const { skippedName, emptyState } = SECTION_TEXTS[section];
  const skippedCount = query.currentData?.pages[0]?.skippedCount ?? 0;
  const [sheet, setSheet] = useState<{ payment: Payment; isOpen: boolean }>();
  const openPayment = useCallback((payment: Payment) => setSheet({ payment, isOpen: true }), []);

  return (
    <>
      <PagedList<Payment>
        {...scrollProps}
        ref={listRef}
        testID="payment-list"
        query={query}
        subject={`the ${section}`}
        rowGap={0}
        getKey={getId}
        ListHeaderComponent={
          <>
            {header}
            {skippedCount > 0 && (
              <Button
                variant="text"
                icon="chevron-up"
                label={`Show ${formatCount(skippedCount, skippedName)}`}
                onPress={onShowSkipped}
                style={styles.skippedButton}
              />
            )}
          </>
        }
        renderRow={(payment, index, payments) => (
          <PaymentRow
            payment={payment}
            paymentCount={paymentCount}
            isFirst={index === 0}
            isLast={index === payments.length - 1}
            isHighlighted={payment.id === highlightedId}
            onPress={openPayment}
          />
        )}
        emptyState={<StateMessage {...emptyState} />}
      />
      {sheet && (
        <PaymentSheet
          {...sheet}
          paymentCount={paymentCount}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skippedButton: { marginTop: -SPACING.md },
});
