import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { DownloadLocation, DownloadRequest, Files } from '@/lib/adapters/files';

import type { AccountClient } from './accountClient';
import { type ApiError, toApiError } from './errors';

interface DownloadOptions extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  path: string;
  location: DownloadLocation;
}

/** Resolves to the URI of the local file. A stored file never changes, so a copy is reused. */
export async function downloadFile(
  files: Files,
  client: AccountClient,
  options: DownloadOptions,
): Promise<string> {
  const uri = files.findDownload(options.location);
  if (uri) return uri;
  const url = client.http.getUri({ url: options.path });
  const accessToken = await client.getAccessToken();
  try {
    return await downloadWithIdleTimeout(files, url, accessToken, options);
  } catch (error) {
    if (toApiError(error).status !== 401) throw error;
    const renewedToken = await client.renewAccessToken(accessToken);
    return downloadWithIdleTimeout(files, url, renewedToken, options);
  }
}

/** A large file may take minutes, so the timeout restarts whenever data arrives. */
async function downloadWithIdleTimeout(
  files: Files,
  url: string,
  accessToken: string,
  { location, signal, onProgress }: DownloadOptions,
) {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  if (signal.aborted) abortDownload();
  signal.addEventListener('abort', abortDownload);
  let timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);

  function reportProgress(byteCount: number) {
    clearTimeout(timer);
    timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
    onProgress(byteCount);
  }

  try {
    const request = { url, accessToken, signal: controller.signal, onProgress: reportProgress };
    return await files.download(location, request);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw hasTimedOut ? ({ code: 'timeout' } satisfies ApiError) : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortDownload);
  }
}
