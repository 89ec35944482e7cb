import { createUpload, imagePath } from '@coulisses/contract/uploads';
import sharp from 'sharp';

/** Uploads bytes as an image, under a JPEG's name and type whatever they are. */
export const sendImage = (person, bytes) =>
  person.send(createUpload, { query: { kind: 'image' }, file: new File([bytes], 'photo.jpg', { type: 'image/jpeg' }) });

export const servedImage = async (world, { id }, size = 'full') =>
  Buffer.from(await (await fetch(world.url + imagePath(id, size))).arrayBuffer());

/** The kinds of metadata that an image carries. */
export async function metadataIn(bytes) {
  const metadata = await sharp(bytes).metadata();
  return ['exif', 'xmp', 'iptc', 'icc', 'orientation', 'comments'].filter((kind) => metadata[kind] !== undefined);
}

/** How far apart two pictures look, from 0 to 255. */
export async function distance(...pictures) {
  const shrink = (bytes) => sharp(bytes).resize(32, 32, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [one, other] = await Promise.all(pictures.map(shrink));
  return one.reduce((sum, value, at) => sum + Math.abs(value - other[at]), 0) / one.length;
}
