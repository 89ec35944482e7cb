import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getApplicationDocument } from '@coulisses/contract/applications';
import { createUpload } from '@coulisses/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { applyTo, publishOpportunity } from '../cast.ts';
import { test } from '../world.ts';

const sample = (...path) => readFileSync(join(process.env.SAMPLES_DIR, ...path));
const request = (kind, folder, name) => ({ query: { kind }, file: new File([sample(folder, name)], name) });

test('the eight orientations come out as the same upright picture', async ({ world }) => {
  const person = await world.account();
  const pictures = [];
  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    const image = await person.call(createUpload, request('image', 'images', `orient-portrait-${orientation}.jpg`));
    expect(image).toMatchObject({ width: 1200, height: 1800 });
    const bytes = Buffer.from(await (await fetch(image.url)).arrayBuffer());
    pictures.push(await sharp(bytes).resize(20, 30).raw().toBuffer());
  }
  for (const pixels of pictures) {
    const distance = pixels.reduce((sum, value, at) => sum + Math.abs(value - pictures[0][at]), 0) / pixels.length;
    expect(distance).toBeLessThan(5);
  }
});

test('photos shrink but never grow, and HEIC is refused by name', async ({ world }) => {
  const person = await world.account();
  const sizes = {
    'phone-large.jpg': [2048, 1536],
    'cmyk.jpg': [640, 682],
    'alpha.png': [640, 682],
    'progressive.jpg': [300, 200],
  };
  for (const [name, [width, height]] of Object.entries(sizes)) {
    expect(await person.call(createUpload, request('image', 'images', name))).toMatchObject({ width, height });
  }
  const { body } = await person.send(createUpload, request('image', 'images', 'made-here.heic'));
  expect(body.message).toContain('HEIC');
});

test('every PDF comes back byte for byte', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const names = readdirSync(join(process.env.SAMPLES_DIR, 'pdf'));
  expect(names).not.toEqual([]);
  for (const name of names) {
    const document = await applicant.call(createUpload, request('document', 'pdf', name));
    const { id } = await applyTo(applicant, await publishOpportunity(admin), { documentId: document.id });
    expect((await admin.call(getApplicationDocument, { params: { id } })).equals(sample('pdf', name))).toBe(true);
  }
});
