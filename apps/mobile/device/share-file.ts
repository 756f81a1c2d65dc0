import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FOLDER } from './cached-copies';

export interface SharedFile {
  /** With its extension. It is a file name, so it must hold nothing that a user typed. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Opens the system's share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next one is shared.
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
