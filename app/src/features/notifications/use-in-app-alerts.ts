import { getUnreadNotifications } from '@coulisses/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useFrames, useSocketIsOpen } from '@/platform/socket/SocketProvider';
import { claim, showAlert } from './alert-once';

/** Shows the newest unread notification once, when the app opens or when it arrives. */
export function useInAppAlerts(): void {
  const cache = useQueryClient();
  const refetchInterval = useSocketIsOpen() ? 60_000 : 20_000;
  const { data, refetch } = useRead(getUnreadNotifications, { refetchInterval, staleTime: 0 });
  useFrames(({ type }) => (type === 'notification' || type === 'ready') && refetch());
  const newest = data?.newest;
  const listIsOpen = usePathname() === '/notifications';
  useEffect(() => {
    if (!newest) return;
    void claim('alertedUpTo', newest.id).then((unseen) => {
      if (!unseen) return;
      if (!listIsOpen) showAlert(newest.body, newest.path);
      // What it announces has changed some screen.
      void cache.invalidateQueries();
    });
  }, [newest, cache, listIsOpen]);
}
