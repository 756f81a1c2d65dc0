import type { TestServer } from '../../../../testing/server';

export interface Operation {
  method: string;
  path: string;
  name: string;
  closed: boolean;
  parameters: { name: string; in: string; schema: object }[];
  bodySchema?: object;
}

/** Every route, read from the server's own OpenAPI document, so that new routes are tested unasked. */
export async function operationsOf(server: TestServer): Promise<Operation[]> {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  return Object.keys(paths).flatMap((path) =>
    Object.entries(paths[path]).map(([method, { security, parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      name: `${method.toUpperCase()} ${path}`,
      closed: security.length === 1,
      parameters,
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
  );
}

/** Every row of the product's tables as text, or only those that mention `accountId`. Throttle counts are left out. */
export async function rowsOf(server: TestServer, accountId = ''): Promise<string[]> {
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'throttles'`,
  );
  const all = tables
    .map(({ tablename }) => `select '${tablename}' || t::text as row from "${tablename}" t`)
    .join(' union all ');
  const rows = await server.sql(`select row from (${all}) rows where strpos(row, $1) > 0 order by 1`, [accountId]);
  return rows.map(({ row }) => row as string);
}
