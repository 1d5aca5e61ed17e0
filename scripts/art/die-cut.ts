import { colors } from '@stickleaf/tokens';
import sharp from 'sharp';

/** Copies of a picture laid round a circle make an even border. */
const COPIES = 36;

/**
 * Gives a PNG a sticker's white edge and soft shadow. `edgeShare` is the edge's width, as a share
 * of the picture's long side.
 */
export async function dieCut(png: Buffer, edgeShare: number): Promise<Buffer> {
  const { width, height } = await sharp(png).metadata();
  const edge = Math.round(Math.max(width, height) * edgeShare);
  const margin = 2 * edge;
  const copies = Array.from({ length: COPIES }, (_, index) => {
    const angle = (2 * Math.PI * index) / COPIES;
    return `<use href="#art" x="${edge * Math.cos(angle)}" y="${edge * Math.sin(angle)}"/>`;
  });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width + 2 * margin}" height="${height + 2 * margin}">
      <defs>
        <image id="art" x="${margin}" y="${margin}" width="${width}" height="${height}"
          href="data:image/png;base64,${png.toString('base64')}"/>
        <filter id="paper" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
          <feGaussianBlur stdDeviation="${edge / 3}"/>
          <feComponentTransfer result="shape">
            <feFuncA type="linear" slope="${edge / 2}" intercept="${0.5 - edge / 5}"/>
          </feComponentTransfer>
          <feFlood flood-color="${colors.dieCut}"/>
          <feComposite in2="shape" operator="in"/>
        </filter>
        <filter id="shadow" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
          <feDropShadow dx="0" dy="${edge / 4}" stdDeviation="${edge / 4}" flood-color="${colors.shadow}"/>
        </filter>
      </defs>
      <g filter="url(#shadow)"><g filter="url(#paper)">${copies.join('')}</g></g>
      <use href="#art"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
