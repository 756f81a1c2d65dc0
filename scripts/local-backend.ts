import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { MailDev } from 'maildev';
import { readConfig, StartupError } from '../apps/server/src/config';
import { startServer } from '../apps/server/src/server';

const LOOPBACK = '127.0.0.1';

/** The backend with an inbox that catches all its mail, until the process is told to stop. */
export async function startLocalBackend(defaults: NodeJS.ProcessEnv): Promise<{ url: string; inboxUrl: string }> {
  const [smtp, web] = [await getPort({ host: LOOPBACK, port: 1025 }), await getPort({ host: LOOPBACK, port: 1080 })];
  const inbox = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true });
  await inbox.start();
  try {
    const settings = { SMTP_URL: `smtp://${LOOPBACK}:${smtp}`, LOG_LEVEL: 'warn', ...defaults, ...process.env };
    const server = await startServer(readConfig(settings));
    closeWithGrace({ delay: 25_000 }, async ({ err }) => {
      if (err) server.context.log.error({ err }, 'shutting down');
      await server.close();
      await inbox.stop();
    });
    return { url: server.url, inboxUrl: `http://${LOOPBACK}:${web}` };
  } catch (error) {
    const portTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    if (!portTaken && !(error instanceof StartupError)) throw error;
    console.error(portTaken ? 'The port is in use. Choose another: PORT=3001 npm start' : (error as Error).message);
    process.exit(1);
  }
}
