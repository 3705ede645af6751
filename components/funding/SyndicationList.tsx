import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PagedList } from '@/components/common/PagedList';
import type { Palette, Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { FundedDealSections } from '@/hooks/useFundedDealSections';
import { useProfile } from '@/hooks/useProfile';
import { useColors } from '@/hooks/useTheme';
import { formatCount } from '@/lib/format/text';
import { getId } from '@/lib/records';
import type { Schemas } from '@/services/types';

import { formatSharePct } from './fundingText';
import type { SectionListProps } from './sectionListProps';
import { ShareCard } from './ShareCard';

const PARTICIPANT_TONES: Tone[] = ['orange', 'teal', 'amber', 'blue', 'green', 'purple'];

function getParticipantColor(colors: Palette, index: number): string {
  return colors.tones[PARTICIPANT_TONES[index % PARTICIPANT_TONES.length] ?? 'gray'].text;
}

interface SyndicationListProps extends SectionListProps {
  query: FundedDealSections['syndicationsQuery'];
}

export function SyndicationList({ listRef, scrollProps, header, query }: SyndicationListProps) {
  const colors = useColors();
  const syndications = query.currentData?.pages[0];
  return (
    <PagedList<Schemas['SyndicationRead']>
      {...scrollProps}
      ref={listRef}
      query={query}
      subject="the syndication"
      getKey={getId}
      ListHeaderComponent={
        <>
          {header}
          {syndications && <CompanyShare syndications={syndications} />}
        </>
      }
      renderRow={(participant, index) => (
        <ShareCard
          name={participant.participantName}
          share={participant}
          color={getParticipantColor(colors, index)}
        />
      )}
      emptyState={
        <AppText variant="caption" color="textCaption" style={styles.hint}>
          Participants appear here when they’re added on the web.
        </AppText>
      }
    />
  );
}

function CompanyShare({ syndications }: { syndications: Schemas['SyndicationList'] }) {
  const colors = useColors();
  const companyName = useProfile()?.workspace.name ?? 'Your company';
  const { company, items } = syndications;
  const parts = [
    { sharePct: company.sharePct, color: colors.primary },
    ...items.map(({ sharePct }, index) => ({
      sharePct,
      color: getParticipantColor(colors, index),
    })),
  ].filter(({ sharePct }) => Number(sharePct) > 0);
  return (
    <View style={styles.cards}>
      <Card>
        <AppText role="heading" aria-level={2} variant="subheading">
          {items.length > 0 ? formatCount(items.length, 'participant') : 'Not syndicated'}
        </AppText>
        <View aria-hidden style={styles.shareBar}>
          {parts.map(({ sharePct, color }, index) => (
            <View key={index} style={{ flexGrow: Number(sharePct), backgroundColor: color }} />
          ))}
        </View>
        <AppText variant="caption" color="textCaption">
          {`Your company holds ${formatSharePct(company.sharePct)}. Amounts are before fees.`}
        </AppText>
      </Card>
      <ShareCard name={companyName} share={company} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, marginBottom: 10 },
  shareBar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  hint: { textAlign: 'center' },
});
