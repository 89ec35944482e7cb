import { imageSides } from '@coulisses/contract/uploads';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { PickedFile } from './picked-file';

export async function pickPhotos(most: number): Promise<PickedFile[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  const photos: PickedFile[] = [];
  // One at a time: each is decoded whole.
  for (const { uri } of assets ?? []) photos.push(await shrink(uri));
  return photos;
}

/** Always encodes again, because the picker can hand over HEIC bytes under a JPEG name. */
async function shrink(uri: string): Promise<PickedFile> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > imageSides.full) {
    const size = image.width > image.height ? { width: imageSides.full } : { height: imageSides.full };
    image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return { name: 'photo.jpg', part: { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' } };
}
