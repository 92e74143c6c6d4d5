import sharp from 'sharp';
import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import type { Scan } from '../../jobs/task.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';
import { deleteUnusedImages, findImage, insertImage } from './image-queries.ts';
import { newsProblems } from './problems.ts';

export const MAX_UPLOAD_SIZE = 10 * 1024 * 1024;

const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const MAX_SIDE_LENGTH = 1400;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** How long an administrator has between uploading an image and publishing its post. */
const UNUSED_IMAGE_LIFETIME_MS = DAY_MS;

export function getImageUrl(imageId: string): string {
  return `/news/images/${imageId}`;
}

/** sharp writes no metadata, so the result has no GPS position; `autoOrient` keeps it upright. */
async function convertImage(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format "${format}" is not accepted`);
  return image
    .autoOrient()
    .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82 })
    .toBuffer();
}

export async function uploadImage({ database, now }: Context, upload: Buffer) {
  const content = await convertImage(upload).catch((error: Error) => {
    throw newsProblems.createForField('file', 'not_an_image', error.message);
  });
  const { id } = await insertImage(database, content, now);
  return { id, url: getImageUrl(id) };
}

export async function getImageFile({ database }: Context, imageId: string) {
  const { content } = requireFound(await findImage(database, imageId), 'image');
  return {
    content,
    contentType: 'image/webp',
    cacheControl: 'private, max-age=31536000, immutable',
  };
}

export const unusedImageScan: Scan = {
  name: 'delete_unused_images',
  run: ({ database, now }) =>
    deleteUnusedImages(database, addMilliseconds(now, -UNUSED_IMAGE_LIFETIME_MS)),
};
