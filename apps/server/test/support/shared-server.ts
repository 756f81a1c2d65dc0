import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from '../../../../testing/server';

/** A server for one test file, closed after its last test. */
export async function serverForFile(settings?: Record<string, string>): Promise<TestServer> {
  const server = await startTestServer(settings);
  afterAll(() => server.close());
  return server;
}

/** Matches an answer that refuses with this status and code. */
export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
