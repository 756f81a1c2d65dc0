import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import { BACKUP_LIMITS, BackupRefused } from './format';

// A step can unpack to a thousand times its size before it is counted.
const STEP_BYTES = 8192;
// Ours, also inside a folder: some systems unzip a download by themselves, and people then zip it again.
const OUR_FILE = /(?:^|\/)(manifest\.json|records\.json|photos\/[0-9a-f-]{36}\.jpg)$/;

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/**
 * Our files in a zip, as far as it can be read. What comes out is counted as it comes, because the sizes that a zip
 * declares can lie. Its names are only ever compared, never used as paths.
 */
export function unpack(zip: Uint8Array): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  let room = zip.length + BACKUP_LIMITS.growthBytes;
  let entries = 0;

  function collect(file: UnzipFile): void {
    entries++;
    const name = OUR_FILE.exec(file.name.replaceAll('\\', '/'))?.[1];
    if (!name) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      room -= chunk.length;
      chunks.push(chunk);
      if (final && room >= 0) files.set(name, joined(chunks.splice(0)));
    };
    file.start();
  }

  const unzip = new Unzip(collect);
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += STEP_BYTES) {
    try {
      unzip.push(zip.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= zip.length);
    } catch {
      // Whatever is lost from here on, the manifest will miss.
      break;
    }
    if (room < 0 || entries > BACKUP_LIMITS.entries) throw new BackupRefused('tooLarge');
  }
  return files;
}
