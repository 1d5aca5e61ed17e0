import type { Page } from '@playwright/test';
import type { Seed } from './seed';

/** Files name their content by its place in `contents`, since many stickers share one image. */
interface Parcel {
  keyValues: [string, string][];
  files: [string, number][];
  contents: string[];
}

function pack({ keyValues, files }: Seed): Parcel {
  const contents = [...new Set(files.contents.values())];
  const places = new Map(contents.map((bytes, place) => [bytes, place]));
  return {
    keyValues: [...keyValues.contents],
    files: [...files.contents].map(([path, bytes]) => [path, places.get(bytes)!]),
    contents: contents.map((bytes) => Buffer.from(bytes).toString('base64')),
  };
}

/** Runs in the page. The tables are those of dev/stand-ins/database.ts. */
function unpack(json: string): Promise<void> {
  const { keyValues, files, contents } = JSON.parse(json) as Parcel;
  const decoded = contents
    .map(atob)
    .map((text) => new Uint8Array(text.length).map((_, at) => text.charCodeAt(at)));
  const request = indexedDB.open('stickleaf');
  request.onupgradeneeded = () => {
    const keyTable = request.result.createObjectStore('keyValues');
    const fileTable = request.result.createObjectStore('files');
    request.result.createObjectStore('scratch');
    for (const [key, value] of keyValues) keyTable.put(value, key);
    for (const [path, place] of files) fileTable.put(decoded[place], path);
  };
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  });
}

/** Copies a journal into the storage of a browser in which the app has never run. */
export async function plantSeed(page: Page, seed: Seed, origin = ''): Promise<void> {
  const blankPage = `${origin}/blank-for-seeding`;
  await page.route(blankPage, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(blankPage);
  await page.evaluate(unpack, JSON.stringify(pack(seed)));
  await page.unroute(blankPage);
}
