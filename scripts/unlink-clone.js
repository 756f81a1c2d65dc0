// `npm install --global <git URL>` prepares a temporary clone with --global still set, which links the clone where the
// package is about to be unpacked. The link would then point at a deleted folder, and the install fail.
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { npm_config_global, npm_config_global_prefix, npm_package_name } = process.env;

if (npm_config_global === 'true' && process.cwd().includes('git-clone')) {
  const target = join(npm_config_global_prefix, 'lib', 'node_modules', npm_package_name);
  if (lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink()) {
    unlinkSync(target);
    mkdirSync(target);
  }
}
