import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WIDTH } from '@/constants/layout';
import { MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** The system's text size as a multiplier, limited as AppText limits it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useHasLargeText(): boolean {
  return useFontScale() > MAX_COLUMN_FONT_SCALE;
}
