import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { privateFiles } from '@/adapters/privateFiles';
import { listFileUris, resetFileSystem } from '@/tests/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/fakeFileSystem'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;

beforeEach(() => {
  resetFileSystem();
  excludeFromBackupKey.mockClear();
});

test('a missing key reads as null', async () => {
  expect(await privateFiles.getItem('drafts')).toBeNull();
});

test('a second write replaces the first', async () => {
  await privateFiles.setItem('drafts', 'first');

  await privateFiles.setItem('drafts', 'second');

  expect(await privateFiles.getItem('drafts')).toBe('second');
});

test('a write leaves one file, outside the cache directory', async () => {
  await privateFiles.setItem('drafts', 'text');

  expect(listFileUris()).toEqual(['file:///documents/private/drafts.json']);
});

test('an interrupted write keeps the previous value', async () => {
  await privateFiles.setItem('drafts', 'complete');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 3));
    throw new Error('No space left on device');
  });

  await expect(privateFiles.setItem('drafts', 'interrupted')).rejects.toThrow();

  expect(await privateFiles.getItem('drafts')).toBe('complete');
});

test('removing a key deletes its file', async () => {
  await privateFiles.setItem('drafts', 'text');

  await privateFiles.removeItem('drafts');

  expect(listFileUris()).toEqual([]);
});

test('removing a missing key succeeds', async () => {
  await expect(privateFiles.removeItem('drafts')).resolves.toBeUndefined();
});

test('only iOS excludes the directory from backups, by its path', async () => {
  await privateFiles.setItem('drafts', 'text');

  const expectedCalls = Platform.OS === 'ios' ? [['/documents/private']] : [];
  expect(excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});
