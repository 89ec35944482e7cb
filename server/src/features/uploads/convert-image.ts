import type { Problem } from '@coulisses/contract/core/problem';
import {
  heicImage,
  type ImageSize,
  imageSides,
  imageTooHeavy,
  imageTooLarge,
  notImage,
} from '@coulisses/contract/uploads';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { Refusal } from '../../platform/refusal.ts';

const maxPixels = 64_000_000;
/** For what cannot be decoded a few rows at a time, and takes up to eight bytes a pixel however small the file. */
const maxPixelsHeldWhole = 25_000_000;

// Only these decoders ever see an upload. SVG, which can hold scripts and fetch files, is not among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'].map((name) => `VipsForeignLoad${name}Buffer`),
});
sharp.cache(false);

/** Conversions share Node's four worker threads with file reads, and must leave them some. */
const twoAtATime = pLimit(2);

export interface ConvertedImage {
  width: number;
  height: number;
  copies: Record<ImageSize, Buffer>;
}

/** Upright sRGB JPEGs. They are encoded from bare pixels, so no metadata can follow. */
export function convertImage(bytes: Buffer): Promise<ConvertedImage> {
  return twoAtATime(async () => {
    if (bytes.length === 0) throw new Refusal(notImage, { field: 'file' });
    const refuse = (error: Error): never => {
      throw new Refusal(whyUnreadable(bytes, error), { field: 'file' });
    };
    const image = sharp(bytes, { limitInputPixels: maxPixels, autoOrient: true, failOn: 'truncated' });
    const { width, height, format, isProgressive } = await image.metadata().catch(refuse);
    const streams = (format === 'jpeg' || format === 'png') && !isProgressive;
    if (!streams && width * height > maxPixelsHeldWhole) throw new Refusal(imageTooHeavy, { field: 'file' });
    const { data, info } = await image
      .resize(within('full'))
      .flatten({ background: '#ffffff' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true })
      .catch(refuse);
    const encode = (size: ImageSize): Promise<Buffer> =>
      sharp(data, { raw: info }).resize(within(size)).jpeg({ quality: 84 }).toBuffer();
    const copies = { full: await encode('full'), medium: await encode('medium'), small: await encode('small') };
    return { width: info.width, height: info.height, copies };
  });
}

function within(size: ImageSize): ResizeOptions {
  return { width: imageSides[size], height: imageSides[size], fit: 'inside', withoutEnlargement: true };
}

function whyUnreadable(bytes: Buffer, error: Error): Problem {
  const isHeic = /^ftyp.*(hei[cxms]|hev[cx])/s.test(bytes.toString('latin1', 4, 40));
  if (isHeic) return heicImage;
  return error.message.includes('pixel limit') ? imageTooLarge : notImage;
}
