import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { Presets, SingleBar } from 'cli-progress';

const PHOTO_NAME = /\.(jpe?g|png|webp|gif|avif|hei[cf]|tiff?)$/i;
/** What `npm run cutout` writes, perhaps among the photos. */
const OUTPUT_NAME = /(\.sticker|\.mask|^contact-sheet)\.png$/;

export function photosIn(folder: string): string[] {
  if (!existsSync(folder) || !statSync(folder).isDirectory())
    throw new Error(`${folder} is not a folder.`);
  const names = readdirSync(folder).filter(
    (name) => PHOTO_NAME.test(name) && !OUTPUT_NAME.test(name),
  );
  if (names.length === 0) throw new Error(`There are no photos in ${folder}.`);
  return names.sort().map((name) => path.join(folder, name));
}

/** Works through photos in turn, with a progress bar on stderr. */
export async function eachWithProgress<Result>(
  photos: string[],
  work: (photo: string) => Promise<Result>,
): Promise<Result[]> {
  const bar = new SingleBar({ noTTYOutput: true, notTTYSchedule: 10_000 }, Presets.shades_classic);
  const results: Result[] = [];
  bar.start(photos.length, 0);
  try {
    for (const photo of photos) {
      results.push(await work(photo));
      bar.increment();
    }
  } finally {
    bar.stop();
  }
  return results;
}

export function exitWith(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
