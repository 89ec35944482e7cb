import { copyText } from './clipboard';

/** A browser with no share sheet copies the link. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await copyText(url);
    return 'copied';
  }
  // Closing the sheet rejects.
  await navigator.share({ title, url }).catch(() => {});
  return 'offered';
}
