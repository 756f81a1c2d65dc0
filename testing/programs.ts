import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(names: string[], folders = (process.env.PATH ?? '').split(delimiter)): string | undefined {
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path));
}

export const findChromium = (): string | undefined =>
  process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);

/** The folder with initdb, pg_ctl and pg_dump. Debian keeps it off the PATH. */
export function findPostgresFolder(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort().reverse() : [];
  const debian = versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
  const initdb = findProgram(['initdb'], debian) ?? findProgram(['initdb']);
  return initdb && dirname(initdb);
}

export const hasJapaneseFont = (): boolean =>
  findProgram(['fc-list']) ? execFileSync('fc-list', [':lang=ja']).length > 0 : process.platform !== 'linux';
