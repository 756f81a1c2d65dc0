import { fromRoot } from './expo';
import { startLocalBackend } from './local-backend';

console.log('Building the app for the browser…');
await import('./build-web');
const { url, inboxUrl } = await startLocalBackend({ WEB_DIR: fromRoot('dist/web') });

console.log(`\n  App and API  ${url}\n  Inbox        ${inboxUrl}\n\nCtrl+C stops both.`);
