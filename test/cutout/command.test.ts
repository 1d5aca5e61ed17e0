import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { sharpPhotoScaler } from '../../scripts/cutout/sharp-photo-scaler';
import { quarters, readQuarters } from '../fixtures/formats/quarters';

const folder = mkdtempSync(path.join(tmpdir(), 'stickleaf-command-'));
afterAll(() => rmSync(folder, { recursive: true }));

const cutout = (...args) =>
  spawnSync('npm', ['run', '--silent', 'cutout', '--', ...args], { encoding: 'utf8' });

it('cuts a folder with the real model, passing over a wall and a damaged file', async () => {
  const fixture = (name) => path.join(__dirname, '../fixtures/photos', name);
  for (const name of ['coffee.jpg', 'wall.jpg']) cpSync(fixture(name), path.join(folder, name));
  writeFileSync(path.join(folder, 'torn & lost.jpg'), 'not a photo');
  const out = path.join(folder, 'out');

  const { status, stdout } = cutout(folder, out);

  expect(status).toBe(0);
  expect(stdout).toMatch(/torn & lost: can’t be read\nwall: no subject found\nStickers: 1 of 3/);
  expect(readdirSync(out).sort()).toEqual([
    'coffee.mask.png',
    'coffee.sticker.png',
    'contact-sheet.png',
  ]);
  const { width, height } = await sharp(fixture('coffee.jpg')).metadata();
  const mask = await sharp(path.join(out, 'coffee.mask.png')).extractChannel(0).raw().toBuffer();
  expect(mask).toHaveLength(width * height);
  expect([mask[0], mask[(height >> 1) * width + (width >> 1)]]).toEqual([0, 255]);
}, 120_000);

it('passes over its own output, and fails when it can read no photo', async () => {
  const both = mkdtempSync(path.join(folder, 'both-'));
  writeFileSync(path.join(both, 'torn.jpg'), 'not a photo');
  for (const name of ['cup.sticker.png', 'cup.mask.png', 'contact-sheet.png'])
    await quarters().toFile(path.join(both, name));

  const { status, stderr } = cutout(both, both);

  expect([status, stderr]).toEqual([1, expect.stringContaining('could be read')]);
  expect(readdirSync(both)).toHaveLength(4);
}, 120_000);

it('reads a HEIC, upright', async () => {
  const heic = path.join(__dirname, '../fixtures/formats/quarters.heic');
  const { encoded, width, height } = await sharpPhotoScaler.workingCopy(heic, 64);
  expect([width, height]).toEqual([48, 64]);
  const strongest = (pixel) => pixel.indexOf(Math.max(...pixel.slice(0, 3)));
  expect((await readQuarters(Buffer.from(encoded))).map(strongest)).toEqual([0, 1, 2, 0]);
}, 120_000);

it('says what is wrong with a folder that isn’t there', () => {
  const { status, stderr } = cutout(path.join(folder, 'missing'), folder);
  expect([status, stderr]).toEqual([1, expect.stringContaining('is not a folder')]);
});
