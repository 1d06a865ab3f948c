import sharp from 'sharp';
import { LIMITS } from '../domain/limits.js';
import { ProblemException } from '../problems/problem.exception.js';

const MAX_EDGE_PIXELS = 800;
const JPEG_QUALITY = 82;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

function throwUnreadablePhoto(): never {
  throw new ProblemException('PHOTO_UNREADABLE', 'photo is not a complete JPEG, PNG or WebP image.', {
    field: 'photo',
  });
}

/** Decodes `upload` and encodes it as an upright, downscaled JPEG. sharp drops all metadata, GPS position included. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwUnreadablePhoto();

  // The pixel count is checked below, from the header, so that it has its own problem code.
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadablePhoto();
  if (width * height > LIMITS.photoPixels) {
    throw new ProblemException('PHOTO_TOO_MANY_PIXELS', `photo exceeds ${LIMITS.photoPixels} pixels.`, {
      field: 'photo',
      params: { limit: LIMITS.photoPixels / 1_000_000 },
    });
  }

  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadablePhoto);
}
