import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { StartupError } from '../config';
import type { ServerContext } from '../context';
import { runMail, type RunSummary } from './run';

// Only one process can open the embedded database. While a server has it, `mail:run` leaves a note in DATA_DIR,
// and the server's worker does the run.

const PATIENCE_MS = 60_000;
const POLL_MS = 200;

const notesIn = (dataDir: string): string => join(dataDir, 'mail-runs');

function post(path: string, content: object): void {
  writeFileSync(`${path}.partial`, JSON.stringify(content));
  renameSync(`${path}.partial`, path);
}

/** Undefined when no process has the embedded database, so that the caller can open it. */
export async function askServerToRun(dataDir: string, at?: Date): Promise<RunSummary | undefined> {
  const database = join(dataDir, 'database');
  const inUse = (): boolean => existsSync(database) && lockfile.checkSync(database);
  if (!inUse()) return undefined;
  mkdirSync(notesIn(dataDir), { recursive: true });
  const note = join(notesIn(dataDir), randomUUID());
  const expires = Date.now() + PATIENCE_MS;
  post(`${note}.ask`, { at, expires });
  try {
    for (; inUse(); await sleep(POLL_MS)) {
      if (existsSync(`${note}.answer`)) {
        const { summary } = JSON.parse(readFileSync(`${note}.answer`, 'utf8')) as { summary?: RunSummary };
        if (summary) return summary;
        throw new StartupError('The run failed in the server. Its log says why.');
      }
      if (Date.now() > expires && existsSync(`${note}.ask`)) {
        throw new StartupError(`The process that has the embedded database in ${dataDir} runs no jobs.`);
      }
    }
    return undefined;
  } finally {
    for (const ending of ['ask', 'answer']) rmSync(`${note}.${ending}`, { force: true });
  }
}

export async function doAskedRuns(context: ServerContext, shouldStop: () => boolean): Promise<void> {
  const folder = notesIn(context.config.dataDir);
  if (context.config.databaseUrl || !existsSync(folder)) return;
  for (const name of readdirSync(folder).filter((file) => file.endsWith('.ask'))) {
    const note = join(folder, name);
    const { at, expires } = JSON.parse(readFileSync(note, 'utf8')) as { at?: string; expires: number };
    rmSync(note);
    if (expires < Date.now()) continue;
    let summary: RunSummary | undefined;
    try {
      summary = await runMail(context, { at: at ? new Date(at) : undefined, shouldStop });
    } finally {
      post(note.replace(/ask$/, 'answer'), { summary });
    }
  }
}
