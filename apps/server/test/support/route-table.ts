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

const ALL_ROWS = `
  select string_agg(format('select %L || t::text as row from %I t', tablename, tablename), ' union all ') as query
  from pg_tables where schemaname = 'public' and tablename <> 'throttles'`;
const queries = new WeakMap<TestServer, unknown>();

/** Every row of the product's tables as text, or only those that mention `accountId`. Throttle counts are left out. */
export async function rowsOf(server: TestServer, accountId = ''): Promise<string[]> {
  if (!queries.has(server)) queries.set(server, (await server.sql(ALL_ROWS))[0].query);
  const { rows } = await server.context.pool.query({
    // Named, so that it is planned once.
    name: 'all-rows',
    text: `select row from (${queries.get(server)}) rows where strpos(row, $1) > 0 order by 1`,
    values: [accountId],
  });
  return rows.map(({ row }) => row);
}
