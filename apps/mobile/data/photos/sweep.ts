import { photoIdOf } from '@memorial/core';
import type { RecordStore } from '../store/record-store';
import type { VisibleRecords } from '../store/visible-records';
import type { PhotoFiles } from './photo-files';

export const photoIdsInUse = ({ deceased, treeMembers }: VisibleRecords): Set<string> =>
  new Set([...deceased, ...treeMembers].flatMap(({ photoUrl }) => (photoUrl ? [photoIdOf(photoUrl)] : [])));

/**
 * Removes the photos that no record refers to. Run it only as the app starts: later, such a photo may belong to an open
 * form or to a restore that has not yet written its records.
 */
export async function sweepPhotos(store: RecordStore, files: PhotoFiles): Promise<void> {
  const onPhone = await files.list();
  const { opened, setAsideCount, records } = store.state.getState();
  // A record that could not be read may still name its photo.
  if (!opened || setAsideCount > 0) return;
  const inUse = photoIdsInUse(records);
  await Promise.all(onPhone.filter((id) => !inUse.has(id)).map((id) => files.remove(id)));
}
