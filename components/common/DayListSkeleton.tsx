import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { CardGroup } from './Card';
import { Skeleton, SkeletonBar } from './Skeleton';

const TITLE_WIDTHS = ['88%', '72%', '92%', '64%', '80%', '70%'] as const;

/** Rows with an icon tile, under a DayHeading. */
export function DayListSkeleton() {
  return (
    <Skeleton>
      <View style={styles.dayLabel}>
        <SkeletonBar width={56} height={12} />
      </View>
      <CardGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBar width={40} height={40} />
            <View style={styles.text}>
              <SkeletonBar width={width} />
              <SkeletonBar width="44%" height={12} />
            </View>
          </View>
        ))}
      </CardGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  dayLabel: { marginTop: 18, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1, gap: SPACING.sm },
});
