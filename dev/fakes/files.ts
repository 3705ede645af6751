import axios from 'axios';

import type { DownloadLocation, Files, PickedFile } from '@/lib/adapters/files';
import { toApiError } from '@/lib/api/errors';

const getKey = ({ accountId, fileId }: DownloadLocation) => `${accountId}/${fileId}`;

function toPickedFile(file: File): PickedFile {
  const { name, type: contentType, size: sizeBytes } = file;
  return { name, contentType, sizeBytes, formPart: file, discard: () => undefined };
}

/** Keeps downloads in memory. Sharing saves the file, and the picker is the browser's. */
export function createFakeFiles(): Files {
  const downloadUris = new Map<string, string>();
  return {
    findDownload: (location) => downloadUris.get(getKey(location)),

    async download(location, { url, accessToken, signal, onProgress }) {
      try {
        const response = await axios.get<Blob>(url, {
          headers: { Authorization: `Bearer ${accessToken}` },
          responseType: 'blob',
          signal,
          onDownloadProgress: ({ loaded }) => onProgress(loaded),
        });
        const uri = URL.createObjectURL(response.data);
        downloadUris.set(getKey(location), uri);
        return uri;
      } catch (error) {
        throw toApiError(error);
      }
    },

    deleteDownloads(accountId) {
      for (const key of downloadUris.keys()) {
        if (key.startsWith(`${accountId}/`)) downloadUris.delete(key);
      }
    },

    async share(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: 'Document' }).click();
    },

    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = () => resolve(input.files?.[0] && toPickedFile(input.files[0]));
        input.oncancel = () => resolve(undefined);
        input.click();
      }),
  };
}
