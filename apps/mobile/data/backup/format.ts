import type { Profile } from '@memorial/core';
import type { VisibleRecords } from '../store/visible-records';

export const BACKUP_APP = 'memorial-reminder';
export const BACKUP_FORMAT = 1;

/** `{app, format, sha256}`, with the checksum of every other file by its name. */
export const MANIFEST_FILE = 'manifest.json';
/** A `BackupContent`. */
export const RECORDS_FILE = 'records.json';
export const photoFile = (id: string): string => `photos/${id}.jpg`;

export const MEGABYTE = 1024 * 1024;
export const BACKUP_LIMITS = {
  fileBytes: 400 * MEGABYTE,
  /** How much larger than the file its content may be, when it has been zipped again. Only the records shrink. */
  growthBytes: 64 * MEGABYTE,
  entries: 5000,
  records: 100_000,
} as const;

export interface BackupContent {
  exportedAt: string;
  /** For the user to read. A restore signs nobody in. */
  profile: Profile | null;
  records: VisibleRecords;
}

export interface Backup extends Pick<BackupContent, 'exportedAt' | 'records'> {
  accountId?: string;
  photos: Map<string, Uint8Array>;
}

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export const checksumOf = async (bytes: Uint8Array, sha256: Sha256): Promise<string> =>
  Array.from(new Uint8Array(await sha256(bytes as Uint8Array<ArrayBuffer>)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

export class BackupRefused extends Error {
  constructor(readonly reason: 'foreign' | 'damaged' | 'newer' | 'tooLarge') {
    super(reason);
  }
}
