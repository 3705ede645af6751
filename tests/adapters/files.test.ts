import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '@/adapters/files';
import { listFileUris, resetFileSystem } from '@/tests/support/fakeFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/fakeFileSystem'));

const LOCATION = { accountId: 'account-1', fileId: 'document-1', extension: 'pdf' };
const REQUEST = { url: 'https://api.example/content', accessToken: 'token', onProgress: jest.fn() };

function failDownload(message) {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write('%PDF');
    throw new Error(message);
  });
  return files.download(LOCATION, REQUEST).catch((error) => error);
}

beforeEach(() => {
  resetFileSystem();
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.write('%PDF'));
});

test('a download carries the bearer token', async () => {
  await files.download(LOCATION, REQUEST);

  expect(File.downloadFileAsync.mock.lastCall[2].headers).toEqual({
    Authorization: 'Bearer token',
  });
});

test('a finished download is found again', async () => {
  await files.download(LOCATION, REQUEST);

  expect(files.findDownload(LOCATION)).toBe(
    'file:///cache/downloads/account-1/document-1/Document.pdf',
  );
});

test('an interrupted download leaves no file', async () => {
  await failDownload('The network connection was lost.');

  expect(listFileUris()).toEqual([]);
});

test.each(['response has status 404', 'response has status: 404'])(
  'the failure "%s" has its status',
  async (message) => {
    expect(await failDownload(`Unable to download a file: ${message}`)).toMatchObject({
      status: 404,
    });
  },
);

test('deleting an account’s downloads keeps those of another', async () => {
  await files.download(LOCATION, REQUEST);
  const otherUri = await files.download({ ...LOCATION, accountId: 'account-2' }, REQUEST);

  files.deleteDownloads('account-1');

  expect(listFileUris()).toEqual([otherUri]);
});

test('a file is shared with its type', async () => {
  await files.share('file:///cache/Document.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Document.csv', { mimeType: 'text/csv' });
});

test('a picked file becomes a form part that names its copy', async () => {
  const asset = { uri: 'file:///cache/copy', name: 'June.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const { formPart } = await files.pickFile();

  expect(formPart).toEqual({ uri: asset.uri, name: 'June.pdf', type: 'application/pdf' });
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeUndefined();
});
