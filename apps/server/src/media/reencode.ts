import fastq from 'fastq';
import sharp from 'sharp';
import { ApiError } from '../http/errors';

const LONGEST_SIDE = 1200;
const MOST_MEGAPIXELS = 52;
// JPEG, PNG and WebP. Nothing else reaches a decoder: sharp would also open SVG.
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// Each photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

const notAnImage = (): ApiError => new ApiError('not_an_image', 'This file is not a readable JPEG, PNG or WebP photo.');

async function reencode(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) throw notAnImage();
  // Cameras write files with small faults, which only warn.
  return sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch((error: Error) => {
      if (!error.message.includes('pixel limit')) throw notAnImage();
      throw new ApiError('too_large', `A photo may have at most ${MOST_MEGAPIXELS} megapixels.`);
    });
}

// One at a time bounds the memory, and leaves Node's few threads free for checking passwords.
const queue = fastq.promise(reencode, 1);

/** An upright JPEG without metadata, so that no GPS position is kept. */
export const reencodePhoto = (upload: Buffer): Promise<Buffer> => queue.push(upload);
