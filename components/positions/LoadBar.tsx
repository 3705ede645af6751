import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { createThemedStyles } from '@/hooks/useTheme';

/** The limit sits at this share of the bar, so that a load above it is visible. */
const LIMIT_POSITION = 0.6;

interface LoadBarProps {
  existingPct: number;
  /** Includes `existingPct`. */
  totalPct: number;
  maxPct: number;
}

/** Existing positions, then an offer, against a mark at the workspace's limit. Decorative. */
export function LoadBar({ existingPct, totalPct, maxPct }: LoadBarProps) {
  const styles = useStyles();
  const fullScalePct = Math.max(maxPct / LIMIT_POSITION, totalPct, 1);
  const toWidth = (pct: number) => (pct / fullScalePct) * 100;
  return (
    <View aria-hidden style={styles.container}>
      <ProgressBar
        parts={[
          { percent: toWidth(existingPct), color: 'primary' },
          { percent: toWidth(totalPct - existingPct), color: 'accent' },
        ]}
      />
      <View style={[styles.limit, { left: `${toWidth(maxPct)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: 3 },
  limit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.textCaption,
  },
}));
