import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromRoot, runExpo } from './expo';

runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', fromRoot('dist/web')]);

// The maps are for `npm run stack`. They are neither served nor packed.
const scripts = fromRoot('dist/web/_expo/static/js/web');
const maps = fromRoot('dist/maps');
rmSync(maps, { recursive: true, force: true });
mkdirSync(maps);
for (const name of readdirSync(scripts)) if (name.endsWith('.map')) renameSync(join(scripts, name), join(maps, name));

// The server sends these to browsers that take gzip.
for (const name of readdirSync(scripts))
  writeFileSync(join(scripts, `${name}.gz`), gzipSync(readFileSync(join(scripts, name))));
