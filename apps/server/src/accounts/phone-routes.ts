import { idParamsSchema, phoneListSchema, pushRegisterBodySchema } from '@memorial/core';
import { and, desc, eq } from 'drizzle-orm';
import { sessionOf } from '../http/access';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { sessions } from './tables';

export const phoneRoutes: Routes = (app, { db }) => {
  app.get('/account/phones', { schema: { response: { 200: phoneListSchema } } }, async (request) => {
    const { id, accountId } = sessionOf(request);
    const rows = await db
      .select()
      .from(sessions)
      .where(eq(sessions.accountId, accountId))
      .orderBy(desc(eq(sessions.id, id)), desc(sessions.lastSeenAt));
    return {
      items: rows.map((row) => ({
        id: row.id,
        name: row.phoneName,
        signedInAt: row.createdAt.toISOString(),
        lastSeenAt: row.lastSeenAt.toISOString(),
        current: row.id === id,
      })),
    };
  });

  app.delete('/account/phones/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const { rowCount } = await db
      .delete(sessions)
      .where(and(eq(sessions.accountId, sessionOf(request).accountId), eq(sessions.id, request.params.id)));
    if (!rowCount) throw new ApiError('not_found', 'That phone is not signed in.');
    return reply.code(204).send();
  });

  app.post('/push/register', { schema: { body: pushRegisterBodySchema } }, async (request, reply) => {
    await db
      .update(sessions)
      .set({ pushToken: request.body.token })
      .where(eq(sessions.id, sessionOf(request).id));
    return reply.code(204).send();
  });
};
