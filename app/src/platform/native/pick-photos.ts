import { imageSides } from '@coulisses/contract/uploads';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { PickedFile } from './picked-file';

export async function pickPhotos(most: number): Promise<PickedFile[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  const photos: PickedFile[] = [];
  // One at a time, to hold one bitmap in memory.
  for (const asset of assets ?? []) photos.push(await shrink(asset));
  return photos;
}

/** Always encodes again, because the picker can hand over HEIC bytes under a JPEG name. */
async function shrink({ uri, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  // As a JPEG, a logo's transparent ground would turn black. The server puts it on white.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri, { maxWidth: imageSides.full, maxHeight: imageSides.full });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.9 });
  image.release();
  context.release();
  const name = `photo.${format}`;
  return { name, part: { uri: saved.uri, name, type: `image/${format}` } };
}
