import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { startServer } from './server';

const SHUTDOWN_MS = 25_000;

try {
  const server = await startServer(readConfig());
  const { log } = server.context;
  // pg-boss leaves some of its own writes unawaited, and a database restart must not end the process.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
  closeWithGrace({ delay: SHUTDOWN_MS, logger: false, skip: ['unhandledRejection'] }, async ({ err, signal }) => {
    log[err ? 'error' : 'info']({ ...(err && { err }), signal }, 'shutting down');
    await server.close();
  });
} catch (error) {
  // Nothing of a user's has been read yet, so the message is safe to print.
  const { message, code, cause } = error as NodeJS.ErrnoException & { cause?: Error };
  console.error(`The server did not start. ${cause?.message ?? (message || code)}`);
  process.exit(1);
}
