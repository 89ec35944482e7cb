import { copyFile, glob, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root } from '../lib/terminal.mjs';
import { expoExport } from './expo.ts';
import { buildServiceWorker } from './service-worker.ts';

export async function buildWeb(folder: string): Promise<void> {
  await expoExport(['--platform', 'web', '--output-dir', folder]);
  await copyFonts(folder);
  await copyQrDecoder(folder);
  await buildServiceWorker(folder);
  await precompress(folder);
}

/** The files that `fonts.css` names: a tenth of the size of the ones that phones bundle. */
async function copyFonts(folder: string): Promise<void> {
  await mkdir(join(folder, 'fonts'), { recursive: true });
  const sheet = await readFile(join(folder, 'fonts.css'), 'utf8');
  for (const [, file = '', family = ''] of sheet.matchAll(/\/fonts\/((\w+)-[\w-]+\.woff2)/g)) {
    await copyFile(join(root, 'node_modules/@fontsource', family, 'files', file), join(folder, 'fonts', file));
  }
}

/** The program of the decoder that expo-camera uses in a browser, which would otherwise come from a CDN. */
async function copyQrDecoder(folder: string): Promise<void> {
  const detector = createRequire(import.meta.url).resolve('barcode-detector');
  const program = createRequire(detector).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(program, join(folder, 'zxing_reader.wasm'));
}

async function precompress(folder: string): Promise<void> {
  const files = await Array.fromAsync(glob(join(folder, '**/*.{js,css,html,svg}')));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
