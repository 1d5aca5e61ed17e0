import { createArtworkCache } from './artwork-cache';

function setUp(bytes) {
  const alive = new Set();
  const load = jest.fn(async () => {
    const artwork = { bytes, dispose: () => alive.delete(artwork) };
    alive.add(artwork);
    return artwork;
  });
  return { alive, load, lease: createArtworkCache() };
}

test('artwork is loaded once, and is still there just after its last use', async () => {
  const { load, lease } = setUp(1e6);
  await Promise.all([lease('a', load), lease('a', load)].map((each) => each.release()));
  await lease('a', load).artwork;
  expect(load).toHaveBeenCalledTimes(1);
});

test('paging on frees old artwork, but never what a page still uses', async () => {
  const { alive, load, lease } = setUp(4e6);
  const kept = await lease('kept', load).artwork;
  await lease('kept', load).release();
  for (let page = 0; page < 100; page++) await lease(`${page}`, load).release();
  expect(alive.size).toBe(3);
  expect(alive).toContain(kept);
});

test('a failed load is tried again', async () => {
  const { load, lease } = setUp(1);
  await lease('a', () => Promise.reject(new Error('no memory'))).release();
  expect(await lease('a', load).artwork).toMatchObject({ bytes: 1 });
});
