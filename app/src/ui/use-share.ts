import { useTranslate } from '@/platform/language';
import { shareLink } from '@/platform/native/share-link';
import { toast } from './toast';

const copied = { en: 'Link copied', fr: 'Lien copié' };

/** Opens the system's sheet. Where there is none, it copies the link and says so. */
export function useShare(): (title: string, url: string) => Promise<void> {
  const t = useTranslate();
  return async (title, url) => {
    if ((await shareLink(title, url)) === 'copied') toast(t(copied));
  };
}
