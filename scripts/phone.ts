import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_CLI, expoOptions } from './expo';
import { startLocalBackend } from './local-backend';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = process.env.HOST ?? lanAddress;
if (!host) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}

const { url, inboxUrl } = await startLocalBackend({ HOST: host });
console.log(`\n  API    ${url}  (open to this network)\n  Inbox  ${inboxUrl}\n`);

// Given a platform, Expo builds the app itself and installs it. Otherwise it serves the bundle to Expo Go.
const args = process.argv.slice(2);
const command = args[0] === 'android' || args[0] === 'ios' ? [`run:${args.shift()}`, '--device'] : ['start', '--go'];

const expo = spawn(process.execPath, [EXPO_CLI, ...command, ...args], {
  ...expoOptions({ PUBLIC_URL: process.env.PUBLIC_URL ?? url }),
  stdio: 'inherit',
});
expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => expo.kill());
