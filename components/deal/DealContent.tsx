import { ScrollView, StyleSheet, View } from 'react-native';

import { ActivitySection } from '@/components/activity/ActivitySection';
import { CommentComposer } from '@/components/activity/CommentComposer';
import { AnalysisSection } from '@/components/analysis/AnalysisSection';
import { Segments } from '@/components/common/Segments';
import { ThemedRefreshControl } from '@/components/common/ThemedRefreshControl';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import { FundingLink } from '@/components/funding/FundingLink';
import { DealThreads } from '@/components/inbox/DealThreads';
import { OffersSection } from '@/components/offers/OffersSection';
import { PositionsSection } from '@/components/positions/PositionsSection';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useDealSections } from '@/hooks/useDealSections';
import { usePermission } from '@/hooks/useProfile';
import { usePullToRefresh } from '@/hooks/useQueryDisplay';
import { useSectionScroll } from '@/hooks/useSectionScroll';
import type { DealSection } from '@/lib/navigation';
import type { Deal } from '@/services/dealsApi';

import { DealFigures } from './DealFigures';
import { DealHero } from './DealHero';

const SECTION_LABELS: Record<DealSection, string> = {
  analysis: 'Analysis',
  positions: 'Positions',
  documents: 'Documents',
  offers: 'Offers',
  activity: 'Activity',
};

interface DealContentProps {
  deal: Deal;
  section: DealSection;
  onSectionChange(section: DealSection): void;
  refetchDeal(): unknown;
}

/** The summary scrolls away and the segments stick, which leaves a small screen to the section. */
export function DealContent({ deal, section, onSectionChange, refetchDeal }: DealContentProps) {
  const canComment = usePermission('collaborate');
  const queries = useDealSections(deal.id);
  const { scrollRef, scrollProps, minContentHeight, followEnd, measureSummary } =
    useSectionScroll(section);
  const refresh = usePullToRefresh(() =>
    Promise.all([refetchDeal(), ...Object.values(queries).map((query) => query.refetch())]),
  );

  return (
    <>
      <ScrollView
        ref={scrollRef}
        testID="deal-content"
        stickyHeaderIndices={[1]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<ThemedRefreshControl {...refresh} />}
        contentContainerStyle={[styles.grow, { minHeight: minContentHeight }]}
        {...scrollProps}
      >
        <View onLayout={measureSummary} style={styles.summary}>
          <DealHero deal={deal} />
          <DealFigures averages={queries.analysis.currentData?.averages} />
          <FundingLink deal={deal} />
        </View>
        <View>
          <Segments labels={SECTION_LABELS} value={section} onChange={onSectionChange} />
        </View>
        <View style={[styles.section, minContentHeight === 0 && styles.grow]}>
          {section === 'analysis' && <AnalysisSection query={queries.analysis} />}
          {section === 'positions' && <PositionsSection query={queries.positions} />}
          {section === 'documents' && (
            <DocumentsSection dealId={deal.id} query={queries.documents} />
          )}
          {section === 'offers' && <OffersSection deal={deal} query={queries.offers} />}
          {section === 'activity' && <DealThreads dealId={deal.id} />}
          {section === 'activity' && <ActivitySection query={queries.activity} />}
        </View>
      </ScrollView>
      {section === 'activity' && canComment && (
        <CommentComposer dealId={deal.id} onInteract={followEnd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  summary: { paddingBottom: SPACING.sm },
  section: {
    gap: 10,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
