import { Image } from 'expo-image';

/** Drops expo-image's own copies, so that a deleted sticker is really gone. */
export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
