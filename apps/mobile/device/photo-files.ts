import { Directory, File, Paths } from 'expo-file-system';
import { observable, PHOTO_TYPE } from '@/data/photos/photo-files';

const EXTENSION = '.jpg';

// The documents folder is never purged and is in the phone's backups. On iOS its path changes with an update.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

function existing(id: string): File | undefined {
  const file = fileOf(id);
  return file.exists ? file : undefined;
}

export const photoFiles = observable({
  async list() {
    const names = folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
    return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  },
  read: async (id) => existing(id)?.bytes(),
  async write(id, bytes) {
    folder().create({ idempotent: true });
    // Written aside and then moved, with no pause between, so that two writes cannot meet.
    const partial = new File(folder(), 'partial');
    partial.write(bytes);
    partial.moveSync(fileOf(id), { overwrite: true });
  },
  remove: async (id) => existing(id)?.delete(),
  uri: async (id) => existing(id)?.uri,
  async uploadPart(id) {
    const file = existing(id);
    return file && { uri: file.uri, name: file.name, type: PHOTO_TYPE };
  },
});
