import { strToU8, zipSync, type Zippable } from 'fflate';
import type { PhotoFiles } from '../photos/photo-files';
import { photoIdsInUse } from '../photos/sweep';
import {
  BACKUP_APP,
  BACKUP_FORMAT,
  checksumOf,
  MANIFEST_FILE,
  photoFile,
  RECORDS_FILE,
  type BackupContent,
  type Sha256,
} from './format';

const readableJson = (value: object): Uint8Array => strToU8(JSON.stringify(value, null, 1));

/** One zip, not compressed: photos would not shrink. A photo that is not on this phone is left out, and its record still names it. */
export async function writeBackup(
  content: BackupContent,
  photos: Pick<PhotoFiles, 'read'>,
  sha256: Sha256,
): Promise<Uint8Array> {
  const files: Zippable = {};
  const checksums: Record<string, string> = {};

  async function add(name: string, bytes: Uint8Array): Promise<void> {
    files[name] = bytes;
    checksums[name] = await checksumOf(bytes, sha256);
  }

  await add(RECORDS_FILE, readableJson(content));
  for (const id of photoIdsInUse(content.records)) {
    const bytes = await photos.read(id);
    if (bytes) await add(photoFile(id), bytes);
  }
  const manifest = readableJson({ app: BACKUP_APP, format: BACKUP_FORMAT, sha256: checksums });
  // The manifest goes first, so that a file that was cut short is still known for ours.
  return zipSync({ [MANIFEST_FILE]: manifest, ...files }, { level: 0, mtime: content.exportedAt });
}
