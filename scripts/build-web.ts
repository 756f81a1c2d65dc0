import { fromRoot, runExpo } from './expo';

runExpo(['export', '--platform', 'web', '--output-dir', fromRoot('dist/web')]);
