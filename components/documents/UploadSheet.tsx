import { Button } from '@/components/common/Button';
import { CardGroup } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { InlineError } from '@/components/common/InlineError';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { DOCUMENT_KIND_LABELS } from '@/constants/documents';
import type { useDocumentUpload } from '@/hooks/useDocumentUpload';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatFileSize } from '@/lib/fileTypes';
import type { DocumentKind } from '@/services/documentsApi';

import { FileTile } from './FileTile';
import { TransferProgress } from './TransferProgress';

const KINDS = Object.keys(DOCUMENT_KIND_LABELS) as DocumentKind[];

export function UploadSheet({ upload }: { upload: ReturnType<typeof useDocumentUpload> }) {
  const isOffline = useIsOffline();
  const { file, isUploading } = upload;
  if (!file) return null;
  return (
    <Sheet
      title="Add document"
      isOpen={upload.isOpen}
      onClose={upload.close}
      footer={
        <>
          <InlineError message={upload.errorMessage} />
          {isUploading ? (
            <>
              <TransferProgress
                label="Uploading"
                byteCount={upload.sentByteCount}
                sizeBytes={file.sizeBytes}
              />
              <Button variant="secondary" label="Cancel" onPress={upload.cancel} />
            </>
          ) : (
            <Button label="Upload" disabled={isOffline} onPress={upload.upload} />
          )}
        </>
      }
    >
      <CardGroup>
        <ListRow
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          leading={<FileTile file={file} />}
        />
      </CardGroup>
      <SectionLabel>Kind</SectionLabel>
      <ChipGroup>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            label={DOCUMENT_KIND_LABELS[kind]}
            isSelected={kind === upload.kind}
            disabled={isUploading}
            onPress={() => upload.setKind(kind)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
