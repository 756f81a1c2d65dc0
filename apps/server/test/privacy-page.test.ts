import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { productTables } from '../../../testing/marked-account';
import { serverForFile } from './support/shared-server';

const server = await serverForFile();

const read = (path: string) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');
const page = read('docs/privacy.md');

test('the privacy page accounts for every table', async () => {
  expect((await productTables(server)).filter((table) => !page.includes(`\`${table}\``))).toEqual([]);
});

test('the iOS privacy manifest declares what the page lists', () => {
  const listed = [...page.matchAll(/\| `([A-Z]\w+)` +\|/g)].map(([, type]) => `NSPrivacyCollectedDataType${type}`);
  const declared = JSON.parse(read('apps/mobile/privacy-manifest.json')).NSPrivacyCollectedDataTypes;
  expect(declared.map((entry) => entry.NSPrivacyCollectedDataType).sort()).toEqual(listed.sort());
});
