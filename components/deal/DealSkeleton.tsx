import { View } from 'react-native';

import { AnalysisSkeleton } from '@/components/analysis/AnalysisSkeleton';
import { PAGE_MARGIN } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { DealFigures } from './DealFigures';

export function DealSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.hero} />
      <DealFigures />
      <View style={styles.section}>
        <AnalysisSkeleton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden' },
  hero: { height: 102, backgroundColor: colors.header },
  section: { padding: PAGE_MARGIN },
}));
