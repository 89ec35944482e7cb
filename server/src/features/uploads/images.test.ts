import { heicImage, imageSides, imageTooLarge, notImage } from '@coulisses/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { uploadImage } from '../../../test/cast.ts';
import { pdfFile } from '../../../test/files.ts';
import { distance, metadataIn, sendImage, servedImage } from '../../../test/images.ts';
import { findings, readFiles } from '../../../test/personal-data/storage.ts';
import { test } from '../../../test/world.ts';

const plain = (background, width = 60, height = 40) => sharp({ create: { width, height, channels: 4, background } });

async function sidesOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

test('a photo shrinks to 2,048 px, with thumbnails, and is never enlarged', async ({ world }) => {
  const person = await world.account();
  async function copiesOf(width, height) {
    const image = await uploadImage(person, { width, height });
    return Promise.all(Object.keys(imageSides).map(async (size) => sidesOf(await servedImage(world, image, size))));
  }
  expect((await copiesOf(1500, 3000)).join(' ')).toBe('1024,2048 512,1024 200,400');
  expect((await copiesOf(300, 200)).join(' ')).toBe('300,200 300,200 300,200');
  expect((await copiesOf(9000, 1)).join(' ')).toBe('2048,1 1024,1 400,1');
});

test('no stored or served copy of a photo with GPS tags has metadata', async ({ world }) => {
  const exif = { IFD0: { Artist: 'secretartist' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } };
  const original = await plain('teal').withExif(exif).withIccProfile('p3').jpeg().toBuffer();
  expect(await metadataIn(original)).toEqual(expect.arrayContaining(['exif', 'icc']));

  const { body } = await sendImage(await world.account(), original);

  for (const size of Object.keys(imageSides))
    expect(await metadataIn(await servedImage(world, body, size))).toEqual([]);
  expect(findings(await readFiles(world), { artist: 'secretartist', header: 'Exif\0\0' })).toEqual([]);
});

test('each of the eight EXIF orientations comes out upright', async ({ world }) => {
  const person = await world.account();
  const corner = { input: await plain('black', 30, 20).png().toBuffer(), top: 0, left: 0 };
  const upright = await plain('white').composite([corner]).png().toBuffer();
  // What a camera stores under each tag: the picture mirrored or not, then turned.
  const stored = { 1: 0, 2: 0, 3: 180, 4: 180, 5: 270, 6: 270, 7: 90, 8: 90 };

  for (const [tag, angle] of Object.entries(stored)) {
    const mirrored = await sharp(upright).flop('2457'.includes(tag)).toBuffer();
    const photo = sharp(mirrored)
      .rotate(angle)
      .withMetadata({ orientation: Number(tag) });
    const { body } = await sendImage(person, await photo.jpeg().toBuffer());

    expect.soft(body, tag).toMatchObject({ width: 60, height: 40 });
    expect.soft(await distance(await servedImage(world, body), upright), tag).toBeLessThan(5);
  }
});

test('every colour space and format keeps its colour as a JPEG, and transparency becomes white', async ({ world }) => {
  const person = await world.account();
  const red = '#b04030';
  for (const [name, picture, colour, tolerance = 6] of [
    ['wide gamut', plain(red).withIccProfile('p3').jpeg(), red],
    // Inks cannot print this red exactly, so the file already differs from it.
    ['CMYK', plain(red).withIccProfile('cmyk').jpeg(), red, 12],
    ['16-bit', plain(red).toColourspace('rgb16').png(), red],
    ['grey', plain('#777777').toColourspace('b-w').png(), '#777777'],
    ['16-bit grey', plain('#777777').toColourspace('grey16').png(), '#777777'],
    ['WebP', plain(red).webp(), red],
    ['GIF', plain(red).gif(), red],
    ['transparent', plain('#00000000', 2100, 40).png(), 'white'],
    ['16-bit transparent', plain('#00000000').toColourspace('rgb16').png(), 'white'],
  ]) {
    const served = await servedImage(world, (await sendImage(person, await picture.toBuffer())).body);
    expect.soft(await sharp(served).metadata(), name).toMatchObject({ format: 'jpeg', space: 'srgb' });
    expect.soft(await distance(served, await plain(colour).png().toBuffer()), name).toBeLessThan(tolerance);
  }
});

test('what is not a readable photo is refused, whatever its name', async ({ world }) => {
  const person = await world.account();
  const jpeg = await plain('teal', 600, 400).jpeg().toBuffer();
  const oversized = Buffer.from(jpeg);
  oversized.writeUInt32BE((8001 << 16) + 8000, oversized.indexOf('ffc0', 'hex') + 5);

  for (const [bytes, problem] of [
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', notImage],
    [pdfFile(), notImage],
    ['', notImage],
    [jpeg.subarray(0, jpeg.length / 2), notImage],
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', heicImage],
    [oversized, imageTooLarge],
  ]) {
    expect.soft(await sendImage(person, bytes)).toMatchObject(refusal(problem, 'file'));
  }
});

test('an image has an unguessable address, kept from search engines', async ({ world }) => {
  const { url } = await uploadImage(await world.account());
  const { headers } = await fetch(url, { method: 'HEAD' });
  expect(url).toMatch(/\/[\da-f]{32}\//);
  expect(Object.fromEntries(headers)).toMatchObject({ 'content-type': 'image/jpeg', 'x-robots-tag': 'noindex' });
});
