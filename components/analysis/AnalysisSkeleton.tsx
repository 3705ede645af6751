import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBar } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';

const BAR_HEIGHTS = [70, 92, 104, 88, 96, 78];

export function AnalysisSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBar width="45%" height={16} />
        <View style={styles.chart}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBar key={height} width="11%" height={height} />
          ))}
        </View>
      </Card>
      <Card style={styles.card}>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBar key={index} width="100%" />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
