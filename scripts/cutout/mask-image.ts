import type { Ring, Size } from '@stickleaf/types';
import sharp from 'sharp';

/** A mask's rings, white on black, stretched from the open photo's size to another. */
export function maskImage(rings: Ring[], photo: Size, { width, height }: Size): sharp.Sharp {
  const shape = rings.map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${photo.width} ${photo.height}" preserveAspectRatio="none">
    <path d="${shape}" fill="white" fill-rule="evenodd"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'black' }).toColourspace('b-w');
}
