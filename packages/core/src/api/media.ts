import { z } from 'zod';
import { idSchema } from '../records';

/** The multipart field of `POST /media`. */
export const PHOTO_FIELD = 'file';

/** `POST /media?id=`: the id that the phone gave the photo. Sending the same id again changes nothing. */
export const photoUploadQuerySchema = z.object({ id: idSchema.optional() });

export const photoAnswerSchema = z.object({ id: z.string(), url: z.string() });

/** The answer of `GET /media`: every photo that the server holds for the account. */
export const photoListSchema = z.object({ ids: z.array(z.string()) });
