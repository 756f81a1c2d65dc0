import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { idParamsSchema, photoAnswerSchema, photoListSchema, photoUploadQuerySchema, photoUrlOf } from '@memorial/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/lock';
import { notSignedIn, sessionOf } from '../http/access';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { reencodePhoto } from './reencode';
import { photos } from './tables';
import { readUpload } from './upload';

/** Several times what 500 people and 300 tree members need, with room for replaced photos that await the sweep. */
export const PHOTO_CEILING = 3000;

const photoOf = (accountId: string, id: string): SQL | undefined =>
  and(eq(photos.accountId, accountId), eq(photos.id, id));
const noSuchPhoto = (): ApiError => new ApiError('not_found', 'There is no such photo.');

export const mediaRoutes: Routes = async (app, { db }) => {
  await app.register(multipart);

  app.post(
    '/media',
    { schema: { querystring: photoUploadQuerySchema, response: { 201: photoAnswerSchema } } },
    async (request, reply) => {
      const { accountId } = sessionOf(request);
      const id = request.query.id ?? randomUUID();
      const jpeg = await reencodePhoto(await readUpload(request));
      await db.transaction(async (tx) => {
        if (!(await lockAccount(tx, accountId))) throw notSignedIn();
        // Sent again: the first copy stays, and its time without a record starts anew.
        const again = await tx.update(photos).set({ unusedSince: null }).where(photoOf(accountId, id));
        if (again.rowCount) return;
        if ((await tx.$count(photos, eq(photos.accountId, accountId))) >= PHOTO_CEILING) {
          throw new ApiError('storage_full', `An account may hold at most ${PHOTO_CEILING} photos.`);
        }
        await tx.insert(photos).values({ accountId, id, jpeg });
      });
      return reply.code(201).send({ id, url: photoUrlOf(id) });
    },
  );

  app.get('/media', { schema: { response: { 200: photoListSchema } } }, async (request) => {
    const held = await db
      .select({ id: photos.id })
      .from(photos)
      .where(eq(photos.accountId, sessionOf(request).accountId));
    return { ids: held.map(({ id }) => id) };
  });

  app.get('/media/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const [photo] = await db
      .select({ jpeg: photos.jpeg })
      .from(photos)
      .where(photoOf(sessionOf(request).accountId, request.params.id));
    if (!photo) throw noSuchPhoto();
    return reply.type('image/jpeg').send(photo.jpeg);
  });

  app.delete('/media/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const { rowCount } = await db.delete(photos).where(photoOf(sessionOf(request).accountId, request.params.id));
    if (!rowCount) throw noSuchPhoto();
    return reply.code(204).send();
  });
};
