import sharp from 'sharp';
import { toPlainPng } from '../../bench/cutout/peer';

it.each([
  [2048, 1024],
  [400, 400],
])(
  'saves the peer’s %i px of raw pixels as we would, in a plain PNG of %i px',
  async (side, saved) => {
    const type = `image/x-rgba8;width=${side};height=${side / 4}`;
    const png = await toPlainPng(new Blob([new Uint8Array(side * side)], { type }));
    expect(await sharp(png).metadata()).toMatchObject({
      width: saved,
      height: saved / 4,
      isPalette: false,
    });
  },
);
