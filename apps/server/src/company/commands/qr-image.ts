import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import QRCode from 'qrcode';
import type { Config } from '../../config';

/** Returns the file's path. The code can lose a quarter of itself to a fold or a stain and still be read. */
export async function writeQrImage({ dataDir }: Config, code: string, path?: string): Promise<string> {
  const file = path ?? join(dataDir, 'qr', `${code}.png`);
  await mkdir(dirname(file), { recursive: true });
  await QRCode.toFile(file, code, { errorCorrectionLevel: 'Q', scale: 24 });
  return file;
}
