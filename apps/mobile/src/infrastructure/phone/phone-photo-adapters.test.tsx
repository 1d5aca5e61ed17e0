import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { phonePhotoLibrary } from './phone-photo-library';
import { phonePhotoScaler } from './phone-photo-scaler';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SCALED = Uint8Array.of(1, 2, 3);
const release = jest.fn();

function cached(path, bytes) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

function pickedGif(width, height) {
  const header = Buffer.from('GIF89a'.padEnd(13, '\0'));
  header.writeUInt16LE(width, 6);
  header.writeUInt16LE(height, 8);
  return cached('ImagePicker/photo.gif', new Uint8Array(header)).uri;
}

beforeEach(async () => {
  await phonePhotoLibrary.discardCopies();
  jest.clearAllMocks();
  const saveAsync = async () => cached('ImageManipulator/scaled', SCALED);
  const context = {
    release,
    resize: () => context,
    renderAsync: async () => ({ width: 2000, height: 1000, saveAsync, release }),
  };
  Image.loadAsync.mockResolvedValue({ release });
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('a photo is decoded at its working size, and scaling leaves nothing behind', async () => {
  const uri = pickedGif(2000, 1000);
  const copy = await phonePhotoScaler.workingCopy(uri, 1024);
  expect(copy).toEqual({ width: 1024, height: 512, encoded: SCALED });
  expect(Image.loadAsync).toHaveBeenCalledWith(uri, { maxWidth: 1024, maxHeight: 1024 });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(uri);
  expect(release).toHaveBeenCalledTimes(4);

  await phonePhotoScaler.shrinkPng(SCALED, 256);
  expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(2);
});

test('an oversized photo is never decoded, and a damaged one is unreadable', async () => {
  await expect(phonePhotoScaler.workingCopy(pickedGif(16_000, 16_000), 1024)).rejects.toThrow(
    'tooLarge',
  );
  expect(Image.loadAsync).not.toHaveBeenCalled();

  Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));
  const { uri } = cached('Camera/damaged.jpg', SCALED);
  await expect(phonePhotoScaler.workingCopy(uri, 1024)).rejects.toThrow('unreadable');
});

test('discarding removes each library’s copies, and nothing else in the cache', async () => {
  const paths = ['ImagePicker/a.heic', 'Camera/b.jpg', 'ImageManipulator/c.png', 'model.onnx'];
  const files = paths.map((path) => cached(path, SCALED));
  await phonePhotoLibrary.discardCopies();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
