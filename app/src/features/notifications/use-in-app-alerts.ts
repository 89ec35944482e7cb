import { getUnreadNotifications } from '@coulisses/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';
import { toast } from '@/ui/toast';

const view = { en: 'View', fr: 'Voir' };

/** Says whether this device has yet to show a notification, and notes that it now has. */
async function claim(id: string): Promise<boolean> {
  const storage = accountStorage(currentSession());
  if (id <= ((await storage.getItem('alertedUpTo')) ?? '')) return false;
  await storage.setItem('alertedUpTo', id);
  return true;
}

/** Shows the newest unread notification once, when the app opens or when it arrives. */
export function useInAppAlerts(): void {
  const t = useTranslate();
  const cache = useQueryClient();
  const newest = useRead(getUnreadNotifications, { refetchInterval: 20_000, staleTime: 0 }).data?.newest;
  useEffect(() => {
    if (!newest) return;
    void claim(newest.id).then((unseen) => {
      if (!unseen) return;
      toast(newest.body, { label: t(view), href: newest.path });
      // What it announces has changed some screen.
      void cache.invalidateQueries();
    });
  }, [newest, t, cache]);
}
