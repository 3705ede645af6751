import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DownloadLocation, Files } from '@/lib/adapters/files';
import type { ApiError } from '@/lib/api/errors';

/** expo-file-system reports a status only in its message, with a colon on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

const getAccountDirectory = (accountId: string) =>
  new Directory(Paths.cache, 'downloads', accountId);

/** Each file has its own directory, so that the share sheet shows a plain name and no id. */
const getFile = ({ accountId, fileId, extension }: DownloadLocation) =>
  new File(getAccountDirectory(accountId), fileId, `Document.${extension}`);

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

function toDownloadError(error: unknown): ApiError {
  const status = STATUS_PATTERN.exec(String(error))?.[1];
  return status
    ? { code: 'download_refused', status: Number(status) }
    : { code: 'download_failed' };
}

export const files: Files = {
  findDownload(location) {
    const file = getFile(location);
    return file.exists ? file.uri : undefined;
  },

  async download(location, { url, accessToken, signal, onProgress }) {
    const file = getFile(location);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    // Android writes straight to the destination, where a partial file would look complete.
    const partialFile = new File(file.parentDirectory, 'partial');
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers: { Authorization: `Bearer ${accessToken}` },
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw toDownloadError(error);
    }
    partialFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  deleteDownloads: (accountId) => deleteIfPresent(getAccountDirectory(accountId)),

  share: (uri, contentType) => shareAsync(uri, { mimeType: contentType }),

  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const { uri, name, mimeType: type = 'application/octet-stream' } = asset;
    const copy = new File(uri);
    return {
      name,
      contentType: type,
      sizeBytes: copy.size,
      // React Native's FormData streams the file that such an object names.
      formPart: { uri, name, type } as unknown as Blob,
      discard: () => deleteIfPresent(copy),
    };
  },
};
