import sharp from 'sharp';
import { admitPhoto, refusePhoto } from './admit-photo';

const picture = () => sharp({ create: { width: 16, height: 8, channels: 3, background: 'red' } });

const fileOf = (bytes, byteLength = bytes.length) => ({
  byteLength,
  readStart: jest.fn((length) => new Uint8Array(bytes.subarray(0, length))),
});

async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

test.each([
  ['jpeg', true],
  ['png', false],
  ['webp', false],
  ['gif', false],
  ['avif', false],
])('reads a %s header', async (format, opaque) => {
  const bytes = await picture().toFormat(format).toBuffer();
  expect(await admitPhoto(fileOf(bytes))).toMatchObject({ format, opaque });
});

test('admits 250 megapixels, and refuses one row more', async () => {
  expect(await admitPhoto(fileOf(await pngClaiming(25_000, 10_000)))).not.toBeNull();
  await expect(admitPhoto(fileOf(await pngClaiming(25_000, 10_001)))).rejects.toThrow('tooLarge');
});

test('admits 100 MB from its start alone, and refuses one byte more unread', async () => {
  const bytes = await picture().jpeg().toBuffer();
  const largest = fileOf(bytes, 100_000_000);
  await admitPhoto(largest);
  expect(largest.readStart.mock.calls).toEqual([[256_000]]);

  const tooLarge = fileOf(bytes, 100_000_001);
  await expect(admitPhoto(tooLarge)).rejects.toThrow('tooLarge');
  expect(tooLarge.readStart).not.toHaveBeenCalled();
});

test('finds the size behind two megabytes of metadata', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frame + 5);
  jpeg.writeUInt16BE(20_000, frame + 7);
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
  const padded = Buffer.concat([jpeg.subarray(0, 2), ...Array(32).fill(segment), jpeg.subarray(2)]);
  await expect(admitPhoto(fileOf(padded))).rejects.toThrow('tooLarge');
});

test('a HEIC is opaque unless it has an alpha plane', async () => {
  // AVIF shares HEIC's container, so a change of brand gives a HEIC's header.
  async function heicHeader(image) {
    const avif = (await image.avif().toBuffer()).toString('latin1');
    return admitPhoto(fileOf(Buffer.from(avif.replaceAll('avif', 'heic'), 'latin1')));
  }
  expect(await heicHeader(picture())).toMatchObject({ format: 'heic', opaque: true });
  expect(await heicHeader(picture().ensureAlpha(0.5))).toMatchObject({
    format: 'heic',
    opaque: false,
  });
});

test('leaves an unknown, empty or cut-off file to the decoder', async () => {
  const tiff = await picture().tiff().toBuffer();
  const cutOff = (await picture().png().toBuffer()).subarray(0, 18);
  for (const bytes of [tiff, Buffer.alloc(0), cutOff]) {
    expect(await admitPhoto(fileOf(bytes))).toBeNull();
  }
});

test('a decoder’s error is passed on without the file’s name', () => {
  expect(() => refusePhoto(new Error('Cannot load birthday.jpg'))).toThrow(/^unreadable$/);
});
