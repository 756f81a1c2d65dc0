import { Directory, Paths } from 'expo-file-system';

export const SHARED_FOLDER = 'shared';

// The last two are where those libraries leave the photo as it was picked, and as it was cropped.
const FOLDERS = [SHARED_FOLDER, 'ImagePicker', 'ImageManipulator'];

export function clearCachedCopies(): void {
  for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name))) if (folder.exists) folder.delete();
}
