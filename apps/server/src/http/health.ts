import { z } from 'zod';
import { ApiError } from './errors';
import type { Routes } from './routes';

export const healthRoutes: Routes = (app, { pool }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => {
      await pool.query('select 1').catch((cause: unknown) => {
        throw Object.assign(new ApiError('unavailable', 'The database cannot be reached.'), { cause });
      });
      return { ok: true };
    },
  );
};
