import { imageSides } from '@coulisses/contract/uploads';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from './picked-file';

export async function pickPhotos(most: number): Promise<PickedFile[] | 'denied'> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: most > 1 });
  const files = (assets ?? []).flatMap(({ file }) => file ?? []);
  // What the browser cannot decode goes as it is: the server converts it, or says what is wrong with it.
  return Promise.all(files.map(async (file) => ({ name: 'photo.jpg', part: await shrink(file).catch(() => file) })));
}

async function shrink(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, imageSides.full / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
