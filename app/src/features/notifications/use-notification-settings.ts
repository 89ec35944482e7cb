import {
  changeNotificationSettings,
  getNotificationSettings,
  type NotificationSettings,
} from '@coulisses/contract/notifications';
import { type UseQueryResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { call } from '@/platform/api/client';
import { keyOf, useRead } from '@/platform/api/hooks';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { toast } from '@/ui/toast';

type Changes = Partial<NotificationSettings>;

const needsNetwork = {
  en: 'You are offline. Settings can be changed once you are back online.',
  fr: 'Vous êtes hors ligne. Les réglages se modifient au retour du réseau.',
};

interface EditedSettings {
  query: UseQueryResult<NotificationSettings>;
  /** The changes on their way, to show over what the query holds. */
  unsaved: Changes;
  change(changes: Changes): void;
}

/** A switch moves at once, and moves back if its change is not saved. */
export function useNotificationSettings(): EditedSettings {
  const t = useTranslate();
  const online = useIsOnline();
  const cache = useQueryClient();
  const [waiting, setWaiting] = useState<Changes[]>([]);
  const { mutate } = useMutation({
    // One at a time, so that quick taps reach the server in their order.
    scope: { id: changeNotificationSettings.path },
    mutationFn: (body: Changes) => call(changeNotificationSettings, { body }),
    async onSuccess(saved) {
      const queryKey = keyOf(getNotificationSettings);
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, saved);
    },
    onError: (error) => toast(messageFor(error, t)),
    onSettled: (_saved, _error, changes) => setWaiting((all) => all.filter((other) => other !== changes)),
  });
  return {
    query: useRead(getNotificationSettings),
    unsaved: Object.assign({}, ...waiting),
    change(changes) {
      if (!online) return toast(t(needsNetwork));
      setWaiting((all) => [...all, changes]);
      mutate(changes);
    },
  };
}
