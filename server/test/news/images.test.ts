import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time/clock.ts';
import { createPost } from '../factories/news.ts';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function createPhoto(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } }).jpeg();
}

async function uploadFile(content) {
  return server
    .request(await createAdmin(server))
    .post('/admin/news/images')
    .attach('file', content, 'photo.jpg');
}

async function getStoredMetadata(photo) {
  const { body: image } = await uploadFile(await photo.toBuffer());
  return sharp((await server.request().get(image.url).expect(200)).body).metadata();
}

test('a large photo is resized', async () => {
  expect(await getStoredMetadata(createPhoto(2800, 1400))).toMatchObject({
    width: 1400,
    height: 700,
  });
});

test("a photo's GPS position is removed", async () => {
  const photo = createPhoto().withExif({
    IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 52/1 0/1' },
  });

  expect((await getStoredMetadata(photo)).exif).toBeUndefined();
});

test('a photo taken sideways is stored upright', async () => {
  const photo = createPhoto(40, 20).withMetadata({ orientation: 6 });

  expect(await getStoredMetadata(photo)).toMatchObject({ width: 20, height: 40 });
});

test.each([
  ['text', 'not a photo'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['an empty file', ''],
])('%s is refused', async (_name, text) => {
  expect((await uploadFile(Buffer.from(text))).body).toMatchObject({
    status: 422,
    code: 'not_an_image',
  });
});

test('a file over 10 MB is refused', async () => {
  expect((await uploadFile(Buffer.alloc(10 * 1024 * 1024 + 1))).status).toBe(413);
});

test('after a day, only images that a post uses remain', async () => {
  const { body: usedImage } = await uploadFile(await createPhoto().toBuffer());
  const { body: unusedImage } = await uploadFile(await createPhoto().toBuffer());
  await createPost(server, { imageId: usedImage.id });

  server.clock.advance(DAY_MS + 1);
  await server.runBackgroundWork();

  expect((await server.request().get(usedImage.url)).status).toBe(200);
  expect((await server.request().get(unusedImage.url)).status).toBe(404);
});
