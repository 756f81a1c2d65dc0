import { fromRoot, runExpo } from './expo';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', fromRoot('dist/phone'), ...bytecode]);
