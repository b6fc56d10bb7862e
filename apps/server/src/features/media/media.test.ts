import { MAX_IMAGE_BYTES } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { pictureOf, startTestServer, tierListOf } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const ana = await server.signUp();
const upload = async ({ api }) => (await api.uploadImage({ body: await pictureOf().png().toBuffer() })).url;

const noise = await sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
  .jpeg()
  .toBuffer();
const giant = await pictureOf().png().toBuffer();
giant.writeUInt32BE(30_000, 16);
giant.writeUInt32BE(30_000, 20);
giant.writeUInt32BE(crc32(giant.subarray(12, 29)), 29);

test('a photo comes out upright, without metadata, as WebP of 512 px', async () => {
  const photo = await pictureOf(2000, 1000)
    .withExif({ IFD0: { Artist: 'Nome Real' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { url } = await ana.api.uploadImage({ body: photo });
  const { format, width, height, exif } = await sharp(await (await fetch(server.url + url)).bytes()).metadata();
  expect([format, width, height, exif]).toEqual(['webp', 256, 512, undefined]);
});

test.each([
  [/5 MB/, Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  [/Envie uma imagem/, Buffer.from('texto')],
  [/Envie uma imagem/, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  [/incompleta/, noise.subarray(0, noise.length / 2)],
  [/50 megapixels/, giant],
])('a bad file is refused with %s', async (message, body) => {
  await expect(ana.api.uploadImage({ body })).rejects.toThrow(message);
});

test("an item's image is the member's own media, or nothing", async () => {
  const bia = await server.signUp();
  const create = (imageUrl) => ana.api.createTierList({ body: tierListOf({}, [{ label: 'X', imageUrl }]) });
  for (const url of [
    `${server.url}/health`,
    'https://cdn.myanimelist.net/x.jpg',
    'javascript:alert(1)',
    await upload(bia),
  ]) {
    await expect(create(url)).rejects.toMatchObject({ code: 'foreignImage' });
  }
});

test('unused images are swept, and those in use stay', async () => {
  const urls = [await upload(ana), await upload(ana), await upload(ana)];
  await ana.api.setAvatar({ body: { url: urls[0] } });
  await ana.api.createTierList({ body: tierListOf({ state: 'draft' }, [{ label: 'X', imageUrl: urls[1] }]) });
  server.clock.advance(8 * DAY);
  await server.settle();
  expect(await Promise.all(urls.map(async (url) => (await fetch(server.url + url)).status))).toEqual([200, 200, 404]);
  expect(await server.context.storage.get(urls[2].split('/').at(-1))).toBeNull();
});
