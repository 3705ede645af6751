import { View } from 'react-native';

import { FiguresCard } from '@/components/common/FiguresCard';
import { SkeletonCards } from '@/components/common/Skeleton';
import { PAGE_MARGIN } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

export function FundedDealSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.hero} />
      <FiguresCard figures={[{ label: 'Funded' }, { label: 'Factor' }, { label: 'Payback' }]} />
      <View style={styles.rows}>
        <SkeletonCards />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden' },
  hero: { height: 80, backgroundColor: colors.header },
  rows: { padding: PAGE_MARGIN },
}));
