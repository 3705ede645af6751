import { useEffect, useState } from 'react';

import { downloadFile } from '@/lib/api/download';
import { getFileExtension } from '@/lib/fileTypes';
import type { StackParamList } from '@/lib/navigation';
import { selectCurrentAccount } from '@/store/accountsSlice';

import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';
import { useDeviceSelector } from './useStores';

export type RemoteFile = StackParamList['Document'];

const COLLECTION_PATHS = { document: '/documents', attachment: '/inbox/attachments' };

interface DownloadState {
  uri?: string;
  error?: unknown;
  byteCount: number;
}

/** Downloads `file` while the caller is mounted, and again after a failure when back online. */
export function useDownload(file: RemoteFile) {
  const { accountManager, adapters, reachability } = useRuntime();
  const accountId = useDeviceSelector((state) => selectCurrentAccount(state)?.id);
  const isOffline = useIsOffline();
  const [state, setState] = useState<DownloadState>({ byteCount: 0 });
  const { source, id } = file;
  const extension = getFileExtension(file);
  const isPending = !state.uri && !state.error;

  useEffect(() => {
    if (!accountId || !isPending) return;
    const controller = new AbortController();
    const setStateUnlessAborted = (next: DownloadState) =>
      controller.signal.aborted || setState(next);
    downloadFile(adapters.files, accountManager.getResources(accountId).client, {
      path: `${COLLECTION_PATHS[source]}/${id}/content`,
      location: { accountId, fileId: `${source}-${id}`, extension },
      signal: controller.signal,
      onProgress: (byteCount) => setState((previous) => ({ ...previous, byteCount })),
    }).then(
      (uri) => setStateUnlessAborted({ uri, byteCount: 0 }),
      (error: unknown) => {
        setStateUnlessAborted({ error, byteCount: 0 });
        // The download bypasses the HTTP client, which otherwise starts the probe.
        if (!controller.signal.aborted) reachability.probe();
      },
    );
    return () => controller.abort();
  }, [accountId, accountManager, adapters, extension, id, isPending, reachability, source]);

  useEffect(
    () =>
      reachability.subscribe((isNowOffline) => {
        if (!isNowOffline) setState((previous) => ({ ...previous, error: undefined }));
      }),
    [reachability],
  );

  return {
    ...state,
    error: state.error && isOffline ? { code: 'offline' } : state.error,
    retry: () => setState({ byteCount: 0 }),
  };
}
