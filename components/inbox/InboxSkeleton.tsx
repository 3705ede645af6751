import { StyleSheet, View } from 'react-native';

import { CardGroup } from '@/components/common/Card';
import { Skeleton, SkeletonBar } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';

const ROW_COUNT = 7;

export function InboxSkeleton() {
  return (
    <Skeleton>
      <CardGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBar width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBar width="40%" />
              <SkeletonBar width="75%" />
              <SkeletonBar width="92%" height={12} />
            </View>
          </View>
        ))}
      </CardGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  lines: { flex: 1, gap: SPACING.sm },
});
