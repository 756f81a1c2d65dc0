import { registration } from '../../../../testing/api';
import { aPicture, photoForm } from '../../../../testing/photos';
import { anAddress, aPerson, aService, aTreeLink, aTreeMember, someSettings } from '../../../../testing/records';
import type { Operation } from './route-table';

export interface ExampleRequest {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

const jpeg = await aPicture().jpeg().toBuffer();

/** One record of each kind, all with this id. */
export const exampleRecords = (id: string) => ({
  settings: [someSettings()],
  deceased: [aPerson({ id, photoUrl: `/media/${id}`, notes: 'Notes' })],
  services: [aService(id, { id, time: '10:00', venue: 'Venue' })],
  notifyEmails: [anAddress(id, { id })],
  treeMembers: [aTreeMember({ id, deceasedId: id })],
  treeLinks: [aTreeLink(id, id, { id })],
});

/** Values for the fields whose rules a JSON schema cannot state. */
function knownValues(id: string, password: string): Record<string, unknown> {
  return {
    ...registration({ password }),
    currentPassword: password,
    newPassword: password,
    code: '12345678',
    time: '10:00',
    appVersion: '1.0.0',
    osVersion: '18',
    frames: ['main:1:1'],
    deathDate: '2024-01-31',
    records: exampleRecords(id),
  };
}

function exampleOf(schema, name: string, id: string, known: Record<string, unknown>): unknown {
  if (schema.anyOf) return exampleOf(schema.anyOf[0], name, id, known);
  if (schema.enum) return schema.enum[0];
  if (name in known) return known[name];
  if (schema.type === 'array') return [exampleOf(schema.items, '', id, known)];
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, part]) => [key, exampleOf(part, key, id, known)]),
    );
  }
  const byFormat = { uuid: id, date: '2056-01-31', 'date-time': new Date().toISOString() };
  return byFormat[schema.format] ?? { string: 'text', boolean: true }[schema.type] ?? 1;
}

/** A request that passes the route's schema, in which every id is `id`. */
export function exampleRequest(operation: Operation, id: string, password: string): ExampleRequest {
  const known = knownValues(id, password);
  const parameters = (place: string) =>
    Object.fromEntries(
      operation.parameters
        .filter((each) => each.in === place)
        .map(({ name, schema }) => [name, exampleOf(schema, name, id, known)]),
    );
  const body = operation.bodySchema && exampleOf(operation.bodySchema, '', id, known);
  return { path: parameters('path'), query: parameters('query'), body };
}

const inUrl = (value: unknown): string =>
  new URLSearchParams({ '': typeof value === 'string' ? value : `${JSON.stringify(value)}` }).toString().slice(1, 2000);

/** The arguments of a `call`. */
export function asCall(operation: Operation, { path, query, body }: ExampleRequest): [string, string, unknown] {
  const address = operation.path.replace(/\{(\w+)\}/g, (_, name) => inUrl(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  return [
    operation.method,
    `${address}?${search.join('&')}`,
    operation.name === 'POST /media' ? photoForm(jpeg) : body,
  ];
}
