import { StyleSheet, View } from 'react-native';

import { Segments } from '@/components/common/Segments';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useFundedDealScroll } from '@/hooks/useFundedDealScroll';
import type { FundedDealSection, FundedDealSections } from '@/hooks/useFundedDealSections';
import type { FundedDealDetail } from '@/services/fundingApi';

import { FundedDealOverview } from './FundedDealOverview';
import { PaymentList } from './PaymentList';
import { SyndicationList } from './SyndicationList';

const SECTION_LABELS: Record<FundedDealSection, string> = {
  ledger: 'Ledger',
  schedule: 'Schedule',
  syndication: 'Syndication',
};

interface FundedDealContentProps {
  deal: FundedDealDetail;
  sections: FundedDealSections;
  highlightedId?: string;
}

/**
 * A virtualized list can pin its whole header but not a part of it, so a copy of the segments
 * appears over the list once the overview has scrolled away.
 */
export function FundedDealContent({ deal, sections, highlightedId }: FundedDealContentProps) {
  const { listRef, scrollProps, isOverviewHidden, keepOverviewOffset, measureOverview } =
    useFundedDealScroll(sections.anchorIndex);

  function selectSection(section: FundedDealSection) {
    if (section === sections.section) return;
    keepOverviewOffset();
    sections.setSection(section);
  }

  function showSkippedPayments() {
    keepOverviewOffset();
    sections.releaseAnchor();
  }

  const segments = (
    <Segments labels={SECTION_LABELS} value={sections.section} onChange={selectSection} />
  );
  const header = (
    <View style={styles.header}>
      <View onLayout={measureOverview}>
        <FundedDealOverview deal={deal} />
      </View>
      <View aria-hidden={isOverviewHidden}>{segments}</View>
    </View>
  );
  const listProps = { listRef, scrollProps, header };

  return (
    <View style={styles.content}>
      {sections.section === 'syndication' ? (
        <SyndicationList {...listProps} query={sections.syndicationsQuery} />
      ) : (
        <PaymentList
          {...listProps}
          section={sections.section}
          query={sections.paymentsQuery}
          paymentCount={deal.paymentCount}
          highlightedId={highlightedId}
          onShowSkipped={showSkippedPayments}
        />
      )}
      {isOverviewHidden && <View style={styles.pinnedSegments}>{segments}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { marginHorizontal: -PAGE_MARGIN, marginBottom: SPACING.md },
  pinnedSegments: { position: 'absolute', top: 0, left: 0, right: 0 },
});
