import { getUnreadNotifications } from '@coulisses/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { toast } from '@/ui/toast';

const view = { en: 'View', fr: 'Voir' };

/** Shows the newest unread notification when the app opens and whenever another arrives. */
export function useInAppAlerts(): void {
  const t = useTranslate();
  const cache = useQueryClient();
  const { data, isFetchedAfterMount } = useRead(getUnreadNotifications, { refetchInterval: 20_000, staleTime: 0 });
  const newest = isFetchedAfterMount ? data?.newest : undefined;
  const shownId = useRef('');
  useEffect(() => {
    if (!newest || newest.id <= shownId.current) return;
    shownId.current = newest.id;
    toast(newest.body, { label: t(view), href: newest.path });
    // What it announces has changed some screen.
    void cache.invalidateQueries(undefined, { cancelRefetch: false });
  }, [newest, t, cache]);
}
