import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsNarrow } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface Figure {
  label: string;
  /** Undefined shows a dash. */
  value?: string;
  tone?: Tone;
}

/** Three key figures on a card that overlaps the bottom edge of the header color. */
export function FiguresCard({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View>
      <View style={styles.headerEdge} />
      <View style={styles.card}>
        {figures.map(({ label, value = '–', tone }, index) => (
          <View
            key={label}
            accessible
            style={[styles.figure, isNarrow && styles.narrowFigure, index > 0 && styles.divided]}
          >
            <AppText
              variant="caption"
              color="textCaption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </AppText>
            <AppText
              variant={isNarrow ? 'rowTitle' : 'figure'}
              tone={tone}
              tabular
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headerEdge: {
    position: 'absolute',
    top: -1,
    width: '100%',
    height: 37,
    backgroundColor: colors.header,
  },
  card: {
    flexDirection: 'row',
    marginHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(11, 16, 35, 0.08)',
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,

    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  narrowFigure: { paddingLeft: 10 },
  narrowLabel: { fontSize: 12 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
