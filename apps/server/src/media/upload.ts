import { LIMITS, PHOTO_FIELD } from '@memorial/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

const tooLarge = (): ApiError => new ApiError('too_large', `A photo may be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
const noFile = (): ApiError =>
  new ApiError('invalid_request', `Please send the photo as multipart form data, in the field "${PHOTO_FIELD}".`);

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  let upload: Buffer | undefined;
  try {
    upload = await (await request.file({ limits: FORM_LIMITS }))?.toBuffer();
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  if (!upload) throw noFile();
  return upload;
}
