import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button } from '@/components/common/Button';
import { CardGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { NextPageButton } from '@/components/common/NextPageButton';
import { StateMessage } from '@/components/common/StateMessage';
import { PagedSection, type SectionQuery } from '@/components/deal/PagedSection';
import { DOCUMENT_KIND_LABELS } from '@/constants/documents';
import { useDocumentUpload } from '@/hooks/useDocumentUpload';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { formatFileSize } from '@/lib/fileTypes';
import { formatDate } from '@/lib/format/dates';
import type { StackNavigation } from '@/lib/navigation';
import type { DealDocument } from '@/services/documentsApi';

import { FileTile } from './FileTile';
import { UploadSheet } from './UploadSheet';

interface DocumentsSectionProps {
  dealId: string;
  query: SectionQuery<DealDocument>;
}

export function DocumentsSection({ dealId, query }: DocumentsSectionProps) {
  const canUpload = usePermission('manage_deals');
  const isOffline = useIsOffline();
  const upload = useDocumentUpload(dealId);
  const action = { label: 'Add document', disabled: isOffline, onPress: upload.pickFile };
  return (
    <>
      <PagedSection
        query={query}
        subject="the documents"
        emptyState={
          <StateMessage
            icon="folder-open-outline"
            title="No documents yet"
            message="Bank statements, the application and contracts appear here."
            action={canUpload ? action : undefined}
          />
        }
      >
        {(documents) => (
          <>
            {canUpload && <Button variant="secondary" icon="add" {...action} />}
            <CardGroup>
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} />
              ))}
            </CardGroup>
            <NextPageButton label="Show earlier" query={query} />
          </>
        )}
      </PagedSection>
      <UploadSheet upload={upload} />
    </>
  );
}

const DocumentRow = memo(function DocumentRow({ document }: { document: DealDocument }) {
  const navigation = useNavigation<StackNavigation>();
  const { id, name, kind, contentType, sizeBytes, uploadedAt } = document;
  const details = [DOCUMENT_KIND_LABELS[kind], formatFileSize(sizeBytes), formatDate(uploadedAt)];
  return (
    <ListRow
      title={name}
      subtitle={details.join(' · ')}
      leading={<FileTile file={document} />}
      onPress={() =>
        navigation.navigate('Document', { source: 'document', id, name, contentType, sizeBytes })
      }
    />
  );
});
