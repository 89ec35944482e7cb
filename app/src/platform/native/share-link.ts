import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  return 'offered';
}
