import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { LIMITS } from '../src/domain/limits.js';
import { createFactories } from './support/factories.js';
import { createNewDog } from './support/new-dog.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser } = createFactories(server);

let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  client = server.createClient(await createUser());
});

function createImage(width = 1600, height = 1200) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

function postDog(photo: Buffer, newDog = createNewDog()) {
  return client.post('/dogs').field('dog', JSON.stringify(newDog)).attach('photo', photo, 'photo.jpg');
}

async function createDogWithPhoto(image = createImage().jpeg()) {
  const { body } = await postDog(await image.toBuffer()).expect(201);
  return body as { id: string; photoUrl: string };
}

async function readPhotoMetadata(photoUrl: string) {
  const { body } = await server.createClient().get(photoUrl).expect(200);
  return sharp(body).metadata();
}

it('serves an uploaded PNG as a downscaled JPEG', async () => {
  const { photoUrl } = await createDogWithPhoto(createImage().png());

  expect(await readPhotoMetadata(photoUrl)).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

it('removes EXIF metadata', async () => {
  const { photoUrl } = await createDogWithPhoto(
    createImage()
      .withExif({ IFD0: { Artist: 'Inês' } })
      .jpeg(),
  );

  expect((await readPhotoMetadata(photoUrl)).exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  const { photoUrl } = await createDogWithPhoto(createImage().withMetadata({ orientation: 6 }).jpeg());

  expect(await readPhotoMetadata(photoUrl)).toMatchObject({ width: 600, height: 800 });
});

it('serves a photo as immutable', async () => {
  const { photoUrl } = await createDogWithPhoto();

  expect((await client.get(photoUrl)).headers['cache-control']).toContain('immutable');
});

it('deletes the previous photo when it is replaced', async () => {
  const dog = await createDogWithPhoto();

  const photo = await createImage().jpeg().toBuffer();
  await client.patch(`/dogs/${dog.id}`).field('dog', '{}').attach('photo', photo, 'photo.jpg').expect(200);
  expect((await client.get(dog.photoUrl)).status).toBe(404);
});

it('keeps the photo when other fields change', async () => {
  const dog = await createDogWithPhoto();

  expect((await client.patch(`/dogs/${dog.id}`).send({ name: 'Kira' })).body.photoUrl).toBe(dog.photoUrl);
});

it('removes the photo on request', async () => {
  const dog = await createDogWithPhoto();

  expect((await client.patch(`/dogs/${dog.id}`).send({ shouldRemovePhoto: true })).body.photoUrl).toBeNull();
});

it('deletes the photo with its dog', async () => {
  const dog = await createDogWithPhoto();

  await client.delete(`/dogs/${dog.id}`);
  expect((await client.get(dog.photoUrl)).status).toBe(404);
});

it.each([
  ['an empty file', async () => Buffer.alloc(0), 'PHOTO_UNREADABLE'],
  ['a text file', async () => Buffer.from('not an image'), 'PHOTO_UNREADABLE'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'PHOTO_UNREADABLE',
  ],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 2000), 'PHOTO_UNREADABLE'],
  ['a file over 10 MB', async () => Buffer.alloc(LIMITS.photoBytes + 1), 'PHOTO_TOO_LARGE'],
  ['an image over 50 megapixels', () => createImage(8000, 6251).png().toBuffer(), 'PHOTO_TOO_MANY_PIXELS'],
])('refuses %s and stores no dog', async (_description, createPhoto, expectedCode) => {
  const { body } = await postDog(await createPhoto());

  expect(body.errors).toMatchObject([{ field: 'photo', code: expectedCode }]);
  expect((await client.get('/dogs')).body.items).toEqual([]);
});

it('validates the dog part like a JSON body', async () => {
  const { body } = await postDog(await createImage().jpeg().toBuffer(), createNewDog({ microchip: '12' }));

  expect(body.errors).toMatchObject([{ field: 'microchip', code: 'MICROCHIP_INVALID' }]);
});

it('refuses a dog part that is not JSON', async () => {
  const { body } = await client.post('/dogs').field('dog', '{');

  expect(body.code).toBe('VALIDATION_FAILED');
});
