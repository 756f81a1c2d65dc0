import { Directory, File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '@/data/store/storage';

const PARTIAL = 'partial';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'records');
  directory.create({ idempotent: true });
  return directory;
}

/** One file a key, in the documents folder, which the OS never purges and includes in its backups. */
export const secondCopy: KeyValueStorage = {
  getAllKeys: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  async multiGet(keys) {
    const directory = folder();
    return Promise.all(keys.map(async (key) => [key, await new File(directory, key).text()] as const));
  },
  async multiSet(pairs) {
    const directory = folder();
    for (const [key, text] of pairs) {
      // Written aside and then moved, so that a file is never half written.
      const partial = new File(directory, PARTIAL);
      partial.write(text);
      await partial.move(new File(directory, key), { overwrite: true });
    }
  },
  async multiRemove(keys) {
    const directory = folder();
    for (const file of keys.map((key) => new File(directory, key))) if (file.exists) file.delete();
  },
};
