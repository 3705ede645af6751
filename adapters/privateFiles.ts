import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '@/lib/adapters/storage';

const getFile = (key: string) => new File(Paths.document, `${key}.json`);

export const privateFiles: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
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
