import { createStore, del, get, keys, set } from 'idb-keyval';
import { observable, PHOTO_TYPE } from '@/data/photos/photo-files';

const table = createStore('memorial-photos', 'photos');
const objectUrls = new Map<string, string>();

const read = (id: string): Promise<Uint8Array<ArrayBuffer> | undefined> => get(id, table);

async function blobOf(id: string): Promise<Blob | undefined> {
  const bytes = await read(id);
  return bytes && new File([bytes], `${id}.jpg`, { type: PHOTO_TYPE });
}

export const photoFiles = observable({
  read,
  list: () => keys<string>(table),
  // Copied, because IndexedDB would keep the whole buffer that the bytes are a view of.
  write: (id, bytes) => set(id, bytes.slice(), table),
  async remove(id) {
    await del(id, table);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },
  async uri(id) {
    const blob = objectUrls.has(id) ? undefined : await blobOf(id);
    if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
    return objectUrls.get(id);
  },
  uploadPart: blobOf,
});
