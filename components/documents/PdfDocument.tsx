import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StateMessage } from '@/components/common/StateMessage';
import { MAX_ZOOM, MIN_ZOOM } from '@/constants/documents';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useRuntime';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import type { PdfFailure } from '@/lib/adapters/pdfViewer';

const ZOOM_STEP = 0.5;

const FAILURE_MESSAGES: Record<PdfFailure, { icon: IconName; title: string; message: string }> = {
  password_protected: {
    icon: 'lock-closed-outline',
    title: 'This PDF needs a password',
    message: 'Open it in another app, or ask for a copy without one.',
  },
  damaged: {
    icon: 'alert-circle-outline',
    title: 'This PDF can’t be opened',
    message: 'The file looks damaged. Ask for a new copy.',
  },
};

export function PdfDocument({ uri, onShare }: { uri: string; onShare(): void }) {
  const styles = useStyles();
  const colors = useColors();
  const { PdfViewer } = useAdapters();
  const [pageLabel, setPageLabel] = useState('Opening…');
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [failure, setFailure] = useState<PdfFailure>();

  if (failure) {
    const action = { label: 'Open in another app', onPress: onShare };
    return <StateMessage {...FAILURE_MESSAGES[failure]} tone="amber" action={action} />;
  }
  return (
    <>
      <PdfViewer
        uri={uri}
        zoom={zoom}
        backgroundColor={colors.border}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onFailure={setFailure}
      />
      <View style={styles.toolbar}>
        <AppText variant="label" color="textSubtitle" tabular style={styles.pageLabel}>
          {pageLabel}
        </AppText>
        <IconButton
          icon="remove-circle-outline"
          label="Zoom out"
          size={26}
          color="primary"
          disabled={zoom <= MIN_ZOOM}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        <IconButton
          icon="add-circle-outline"
          label="Zoom in"
          size={26}
          color="primary"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pageLabel: { flex: 1 },
}));
