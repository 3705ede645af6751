import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { KeyValueStorage } from '@/lib/adapters/storage';

/** Under the documents directory, because the system may empty the cache directory. */
const getDirectory = () => new Directory(Paths.document, 'private');
const getFile = (key: string) => new File(getDirectory(), `${key}.json`);

async function createDirectoryIfMissing() {
  const directory = getDirectory();
  if (directory.exists) return;
  directory.create();
  // On Android, `allowBackup: false` in app.config.ts covers every file.
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
  }
}

export const privateFiles: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    await createDirectoryIfMissing();
    // Moving a complete file into place keeps the old content if the app ends during the write.
    const temporaryFile = getFile(`${key}.partial`);
    temporaryFile.write(value);
    temporaryFile.moveSync(getFile(key), { overwrite: true });
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
