import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/common/DetailHeader';
import { ErrorState } from '@/components/common/ErrorState';
import { HeaderButton } from '@/components/common/HeaderButton';
import { Screen } from '@/components/common/Screen';
import { FileTile } from '@/components/documents/FileTile';
import { ImageDocument } from '@/components/documents/ImageDocument';
import { PdfDocument } from '@/components/documents/PdfDocument';
import { SharedDocument } from '@/components/documents/SharedDocument';
import { TransferProgress } from '@/components/documents/TransferProgress';
import { SPACING } from '@/constants/layout';
import { useDownload } from '@/hooks/useDownload';
import { useAdapters } from '@/hooks/useRuntime';
import { formatFileSize, getFileType } from '@/lib/fileTypes';
import type { ScreenProps } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';

/** Shows a deal's document or an email's attachment. */
export function DocumentScreen({ navigation, route: { params: file } }: ScreenProps<'Document'>) {
  const { files } = useAdapters();
  const { uri, error, byteCount, retry } = useDownload(file);

  function shareFile() {
    if (!uri) return;
    files.share(uri, file.contentType).catch(() => showErrorToast('Couldn’t share this file.'));
  }

  function renderContent() {
    if (error) {
      return (
        <ErrorState
          error={error}
          subject="this file"
          onRetry={retry}
          onGoBack={navigation.goBack}
        />
      );
    }
    if (!uri) {
      return (
        <View style={styles.download}>
          <FileTile file={file} size={72} />
          <TransferProgress label="Downloading" byteCount={byteCount} sizeBytes={file.sizeBytes} />
        </View>
      );
    }
    switch (getFileType(file)) {
      case 'pdf':
        return <PdfDocument uri={uri} onShare={shareFile} />;
      case 'image':
        return <ImageDocument uri={uri} name={file.name} onShare={shareFile} />;
      case 'other':
        return <SharedDocument onShare={shareFile} />;
    }
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          actions={
            <HeaderButton icon="share-outline" label="Share" disabled={!uri} onPress={shareFile} />
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  download: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl * 2,
  },
});
