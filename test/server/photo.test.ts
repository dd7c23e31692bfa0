import { PHOTO_BYTE_LIMIT } from '@/domain/remote/endpoints';
import { jpegOf } from './diaryToRead';
import { ENGLISH, KOREAN, serve } from './serve';
import { completes, writes } from './upstreamMock';

const PHOTO = jpegOf(100);

it('suggests the foods in my photo, each once', async () => {
  const { photoRead } = await serve(writes({ foods: [' Rice', 'rice', '', '김치'] }));

  expect(await photoRead.suggest(PHOTO, ENGLISH)).toEqual({ foods: ['rice', '김치'] });
});

it('shows the model the one photo and nothing else of mine', async () => {
  const { photoRead, received } = await serve(writes({ foods: [] }));

  await photoRead.suggest(PHOTO, ENGLISH);

  const image = { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${PHOTO}` } };
  expect(JSON.parse(received[0].body).messages.slice(1)).toEqual([
    { role: 'user', content: [image] },
  ]);
});

it('asks for names in my language', async () => {
  const { photoRead, received } = await serve(writes({ foods: [] }));

  await photoRead.suggest(PHOTO, KOREAN);

  expect(received[0].body).toContain('names in Korean');
});

it('suggests nothing for a photo with no food', async () => {
  const { photoRead } = await serve(writes({ foods: [] }));

  expect(await photoRead.suggest(PHOTO, ENGLISH)).toEqual({ foods: [] });
});

it('suggests the first twelve foods of a feast', async () => {
  const foods = Array.from({ length: 30 }, (_, index) => `dish ${index}`);
  const { photoRead } = await serve(writes({ foods }));

  expect(await photoRead.suggest(PHOTO, ENGLISH)).toEqual({ foods: foods.slice(0, 12) });
});

it('reads a photo of exactly the largest size', async () => {
  const { photoRead } = await serve(writes({ foods: ['rice'] }));

  expect(await photoRead.suggest(jpegOf(PHOTO_BYTE_LIMIT), ENGLISH)).toEqual({ foods: ['rice'] });
});

it.each([
  ['refuses', completes({ content: null, refusal: "I can't help with that." })],
  ['is cut off', completes({ content: '{"foods": ["ri' }, 'length')],
  ['answers in another shape', writes({ dishes: ['rice'] })],
])('fails when the model %s', async (_, behave) => {
  const { photoRead } = await serve(behave);

  await expect(photoRead.suggest(PHOTO, ENGLISH)).rejects.toThrow('502');
});

it('refuses a file that is not a JPEG', async () => {
  const { post } = await serve(writes({ foods: [] }));

  const response = await post('/photo', { photo: btoa('GIF89a') });

  expect(response.status).toBe(400);
});

it('never fetches an address that is sent as a photo', async () => {
  const { post, upstreamUrl, received } = await serve(writes({ foods: [] }));

  await post('/photo', { photo: `${upstreamUrl}/lunch.jpg` });

  expect(received).toEqual([]);
});
