import type { CustomBlockRenderer } from '@native-html/render';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useFontScale } from '@/hooks/useLayout';
import { useAdapters } from '@/hooks/useRuntime';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { openEmailLink } from '@/lib/emailLinks';
import { buildTableDocument, listCells, listRows } from '@/lib/emailTables';

const MAX_NARROW_COLUMN_COUNT = 2;

/** A narrow table wraps its text natively. A wide one scrolls sideways in a web view. */
export const HtmlTable: CustomBlockRenderer = function HtmlTable({ TDefaultRenderer, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const { WebView } = useAdapters();
  const fontScale = useFontScale();
  const rows = listRows(props.tnode);

  if (rows.every((row) => listCells(row).length <= MAX_NARROW_COLUMN_COUNT)) {
    return <TDefaultRenderer {...props} />;
  }
  return (
    <View style={styles.frame}>
      <WebView
        label="Table"
        {...buildTableDocument(rows, colors, fontScale)}
        onOpenLink={openEmailLink}
      />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
