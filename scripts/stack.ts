// Turns the stack of a fault report into source lines.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { join } from 'node:path';
import { faultReportSchema } from '@memorial/core';

const USAGE = `Usage: npm run stack -- MAPS FRAME...
MAPS is the source map of a phone's build, or the folder with the maps of a browser build.
The frames are a stack from staff.faults, such as main:1:48213 main:1:47002`;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function mapFileOf(maps: string, bundle: string): string {
  const isFolder = statSync(maps, { throwIfNoEntry: false })?.isDirectory() ?? stop(`${maps} does not exist.`);
  if (bundle === 'main') return isFolder ? stop('This stack is from a phone: name the map of its build.') : maps;
  if (!isFolder) stop('This stack is from a browser: name the folder with the maps of its build.');
  const name = readdirSync(maps).find((file) => file.endsWith(`-${bundle}.js.map`));
  return name ? join(maps, name) : stop(`${maps} holds no map for ${bundle}. The report comes from another build.`);
}

const loaded = new Map<string, SourceMap>();

function sourceLineOf(maps: string, frame: string): string {
  const [bundle = '', line, column] = frame.split(':');
  const map =
    loaded.get(bundle) ?? new SourceMap(JSON.parse(readFileSync(mapFileOf(maps, bundle), 'utf8')) as SourceMapPayload);
  loaded.set(bundle, map);
  // Browsers count columns from 1. Hermes gives an offset into its bytecode, counted from 0.
  const found = map.findEntry(Number(line) - 1, Number(column) - (bundle === 'main' ? 0 : 1));
  if (!('originalSource' in found) || !found.originalSource) return `${frame} (not in the map)`;
  return `${found.originalSource.replace(/^\//, '')}:${found.originalLine + 1}:${found.originalColumn + 1}`;
}

const [maps, ...words] = process.argv.slice(2);
const frames = faultReportSchema.shape.frames.safeParse(words.join(' ').trim().split(/\s+/)).data;
if (!maps || !frames) stop(USAGE);
for (const frame of frames) console.log(sourceLineOf(maps, frame));
