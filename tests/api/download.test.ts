import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { downloadFile } from '@/lib/api/download';
import { getFileExtension } from '@/lib/fileTypes';
import { startRuntime, startServer } from '@/tests/support/app';
import { buildSession } from '@/tests/support/records';

const client = {
  http: { getUri: ({ url }) => `https://api.example${url}` },
  getAccessToken: async () => 'expired-token',
  renewAccessToken: async () => 'new-token',
};

function startDownload(download, findDownload = () => undefined) {
  return downloadFile({ download, findDownload }, client, {
    path: '/documents/1/content',
    location: { accountId: 'account-1', fileId: 'document-1', extension: 'pdf' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

const createStalledDownload = () =>
  jest.fn((_location, { signal }) => new Promise((_, reject) => (signal.onabort = reject)));

afterEach(() => jest.useRealTimers());

test('an earlier download is reused', async () => {
  await expect(startDownload(jest.fn(), () => 'file:///saved.pdf')).resolves.toBe(
    'file:///saved.pdf',
  );
});

test('a refused token is renewed and the download repeated', async () => {
  const download = jest.fn().mockRejectedValueOnce({ code: 'download_refused', status: 401 });

  await startDownload(download);

  const tokens = download.mock.calls.map(([, request]) => request.accessToken);
  expect(tokens).toEqual(['expired-token', 'new-token']);
});

test('a download that receives nothing times out', async () => {
  jest.useFakeTimers();
  const result = startDownload(createStalledDownload()).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toEqual({ code: 'timeout' });
});

test('a slow download continues while data arrives', async () => {
  jest.useFakeTimers();
  const download = createStalledDownload();
  startDownload(download);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  const request = download.mock.lastCall[1];

  request.onProgress(1024);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);

  expect(request.signal.aborted).toBe(false);
});

test.each([
  ['Scan', 'application/pdf', 'pdf'],
  ['Scan.PDF', 'application/octet-stream', 'pdf'],
  ['Aging.xlsx', 'application/zip', 'xlsx'],
  ['report./../../drafts', 'text/plain', 'bin'],
])('"%s" of type %s is stored with the extension %s', (name, contentType, expectedExtension) => {
  expect(getFileExtension({ name, contentType })).toBe(expectedExtension);
});

test('signing out deletes the account’s downloads', async () => {
  const { device, runtime } = await startRuntime(await startServer());
  await runtime.accountManager.addAccount(buildSession(), 'code');
  const accountId = runtime.deviceStore.getState().accounts.currentAccountId;
  const deleteDownloads = jest.spyOn(device.files, 'deleteDownloads');

  await runtime.accountManager.signOut(accountId);

  expect(deleteDownloads.mock.calls).toEqual([[accountId]]);
});
