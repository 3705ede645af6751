import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/constants/layout';
import { formatFileSize } from '@/lib/fileTypes';

interface TransferProgressProps {
  label: string;
  byteCount: number;
  sizeBytes: number;
}

export function TransferProgress({ label, byteCount, sizeBytes }: TransferProgressProps) {
  const percent = Math.min(100, Math.floor((byteCount / Math.max(1, sizeBytes)) * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.box}
    >
      <ProgressBar parts={[{ percent, color: 'accent' }]} trackColor="border" />
      <AppText variant="caption" color="textCaption" tabular style={styles.text}>
        {label} · {percent}% of {formatFileSize(sizeBytes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', gap: SPACING.sm },
  text: { textAlign: 'center' },
});
