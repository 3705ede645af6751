import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Pdf from 'react-native-pdf';

import { files } from '@/adapters/files';
import { PdfViewer } from '@/adapters/PdfViewer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('expo-file-system', () => {
  const mockPaths = new Set();
  class Entry {
    static downloadFileAsync = jest.fn();
    size = 2048;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listPaths = () => [...mockPaths].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    create = () => undefined;
    delete = () => this.listPaths().forEach((path) => mockPaths.delete(path));
    get exists() {
      return this.listPaths().length > 0;
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]+$/, ''));
    }
    moveSync(destination) {
      this.delete();
      mockPaths.add(destination.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' }, mockPaths };
});

const { mockPaths } = jest.requireMock('expo-file-system');

const LOCATION = { accountId: 'account-1', fileId: 'document-1', extension: 'pdf' };
const REQUEST = { url: 'https://api.example/content', accessToken: 'token', onProgress: jest.fn() };

function failDownload(message) {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    mockPaths.add(file.uri);
    throw new Error(message);
  });
  return files.download(LOCATION, REQUEST).catch((error) => error);
}

function renderPdfViewer(props) {
  render(<PdfViewer uri="file:///cache/Document.pdf" zoom={1} {...props} />);
  return Pdf.mock.lastCall[0];
}

beforeEach(() => {
  mockPaths.clear();
  File.downloadFileAsync.mockImplementation(async (_url, file) => mockPaths.add(file.uri));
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

  expect([...mockPaths]).toEqual([]);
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

  expect([...mockPaths]).toEqual([otherUri]);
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

test('the PDF viewer reports the page count when the file has loaded', () => {
  const onPageChange = jest.fn();

  renderPdfViewer({ onPageChange }).onLoadComplete(12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

test.each([
  ['Password required or incorrect password.', 'password_protected'],
  ['Load pdf failed. path=/cache/Document.pdf', 'damaged'],
])('the PDF viewer’s error "%s" is %s', (message, expectedFailure) => {
  const onFailure = jest.fn();

  renderPdfViewer({ onFailure }).onError(new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});
