import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the decoder would download its own program.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasm)).buffer } });

/** The bytes of a parsed mail's attachment, by its extension. */
export const attachmentOf = (mail, extension) =>
  Buffer.from(mail.attachments.find(({ filename }) => filename.endsWith(`.${extension}`)).content);

/** What a camera would read on each page. */
export async function codesInPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const codes = [];
  for (let page = 1; page <= pdf.numPages; page += 1) {
    const png = await renderPageAsImage(pdf, page, { scale: 1.5, canvasImport: () => import('@napi-rs/canvas') });
    codes.push(...(await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] })).map(({ text }) => text));
  }
  return codes;
}

/** The text of each page. */
export const textsInPdf = async (bytes) => (await extractText(new Uint8Array(bytes))).text;
