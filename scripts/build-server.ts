import { build } from 'esbuild';
import manifest from '../package.json';
import { fromRoot } from './expo';

await build({
  entryPoints: [fromRoot('apps/server/src/main.ts')],
  // As deep as src/db/, from where the migrations folder is found.
  outfile: fromRoot('apps/server/dist/bundle/main.mjs'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These bring native code or wasm, so they are installed beside the bundle.
  external: Object.keys(manifest.dependencies),
  banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
  logLevel: 'error',
});
