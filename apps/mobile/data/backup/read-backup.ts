import { instantSchema, RECORD_KINDS, RECORD_SCHEMAS } from '@memorial/core';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { photoIdsInUse } from '../photos/sweep';
import type { VisibleRecords } from '../store/visible-records';
import {
  BACKUP_APP,
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BackupRefused,
  checksumOf,
  MANIFEST_FILE,
  photoFile,
  RECORDS_FILE,
  type Backup,
  type Sha256,
} from './format';
import { unpack } from './unpack';

const identitySchema = z.object({ app: z.literal(BACKUP_APP), format: z.int().positive() });
const checksumsSchema = z.object({ sha256: z.record(z.string(), z.string()) });
const contentSchema = z.object({
  exportedAt: instantSchema,
  profile: z.object({ account: z.object({ id: z.string() }) }).nullable(),
  records: z.record(z.enum(RECORD_KINDS), z.array(z.unknown())),
});

function jsonOf(bytes?: Uint8Array): unknown {
  try {
    return bytes && JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

function intact<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new BackupRefused('damaged');
  return value;
}

const beginsLikeOurs = (zip: Uint8Array): boolean => strFromU8(zip.subarray(0, 64), true).includes(MANIFEST_FILE);

/** The files that the manifest lists, each of them whole. */
async function verifiedFiles(zip: Uint8Array, sha256: Sha256): Promise<Map<string, Uint8Array>> {
  if (zip.length > BACKUP_LIMITS.fileBytes) throw new BackupRefused('tooLarge');
  if (zip[0] !== 0x50 || zip[1] !== 0x4b) throw new BackupRefused('foreign');
  const found = unpack(zip);
  const manifest = jsonOf(found.get(MANIFEST_FILE));
  const format = identitySchema.safeParse(manifest).data?.format;
  if (!format) throw new BackupRefused(manifest === undefined && beginsLikeOurs(zip) ? 'damaged' : 'foreign');
  if (format > BACKUP_FORMAT) throw new BackupRefused('newer');

  const verified = new Map<string, Uint8Array>();
  for (const [name, checksum] of Object.entries(intact(checksumsSchema.safeParse(manifest).data).sha256)) {
    const bytes = intact(found.get(name));
    if ((await checksumOf(bytes, sha256)) !== checksum) throw new BackupRefused('damaged');
    verified.set(name, bytes);
  }
  return verified;
}

function recordsOf(unread: z.infer<typeof contentSchema>['records']): VisibleRecords {
  if (Object.values(unread).flat().length > BACKUP_LIMITS.records) throw new BackupRefused('tooLarge');
  const lists = RECORD_KINDS.map((kind) => {
    const records = unread[kind].map((value) => intact(RECORD_SCHEMAS[kind].safeParse(value).data));
    if (new Set(records.map(({ id }) => id)).size < records.length) throw new BackupRefused('damaged');
    return [kind, records];
  });
  return Object.fromEntries(lists) as VisibleRecords;
}

/** Checks the whole file and writes nothing. It throws `BackupRefused` for any file that is not entirely right. */
export async function readBackup(zip: Uint8Array, sha256: Sha256): Promise<Backup> {
  const files = await verifiedFiles(zip, sha256);
  const { exportedAt, profile, ...content } = intact(contentSchema.safeParse(jsonOf(files.get(RECORDS_FILE))).data);
  const records = recordsOf(content.records);
  const photos = new Map<string, Uint8Array>();
  for (const id of photoIdsInUse(records)) {
    const bytes = files.get(photoFile(id));
    if (bytes) photos.set(id, bytes);
  }
  return { exportedAt, accountId: profile?.account.id, records, photos };
}
