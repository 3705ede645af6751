import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { MAX_DOCUMENT_BYTES } from '@/constants/documents';
import type { PickedFile } from '@/lib/adapters/files';
import { getErrorMessage } from '@/lib/api/errors';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { type DocumentKind, useUploadDocumentMutation } from '@/services/documentsApi';

import { useAsyncAction } from './useAsyncAction';
import { useAdapters } from './useRuntime';

const TOO_LARGE_MESSAGE = 'This file is over the 50 MB limit.';
const ERROR_MESSAGES = {
  payload_too_large: TOO_LARGE_MESSAGE,
  empty_file: 'This file is empty.',
  name_too_long: 'This file’s name is too long. Rename it and try again.',
  id_conflict: 'This file was already added.',
};

export function useDocumentUpload(dealId: string) {
  const { files } = useAdapters();
  const [uploadDocument] = useUploadDocumentMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState<{ id: string; file: PickedFile }>();
  const [kind, setKind] = useState<DocumentKind>('statement');
  const [sentByteCount, setSentByteCount] = useState(0);
  const abortRequest = useRef<() => void>(undefined);

  useEffect(() => selection?.file.discard, [selection]);

  const upload = useAsyncAction(async () => {
    if (!selection) return;
    setSentByteCount(0);
    const request = uploadDocument({ dealId, kind, ...selection, onProgress: setSentByteCount });
    abortRequest.current = request.abort;
    await request.unwrap();
    selection.file.discard();
    showSuccessToast('Document added');
    setIsOpen(false);
  });

  async function pickFile() {
    const file = await files.pickFile().catch(() => showErrorToast('Couldn’t open that file.'));
    if (!file) return;
    if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
      file.discard();
      return showErrorToast(TOO_LARGE_MESSAGE);
    }
    setSelection({ id: randomUUID(), file });
    upload.clearError();
    setIsOpen(true);
  }

  function cancel() {
    abortRequest.current?.();
    setIsOpen(false);
  }

  return {
    pickFile,
    isOpen,
    // Only Cancel ends an upload, so that a stray touch on the backdrop does not.
    close: () => setIsOpen(upload.isPending),
    cancel,
    file: selection?.file,
    kind,
    setKind,
    sentByteCount,
    errorMessage:
      isOpen && upload.error ? getErrorMessage(upload.error, ERROR_MESSAGES) : undefined,
    isUploading: upload.isPending,
    upload: upload.run,
  };
}
