import { useEffect, useMemo, useState } from 'react';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';

const storageName = 'post-draft';

/** Stored on the device, so a later release must still read it. */
export interface Draft {
  text: string;
  imageIds: string[];
  imageDescriptions: Record<string, string>;
  projectId: string | null;
  orgId: string | null;
}

export const hasSubstance = ({ text, imageIds }: Draft): boolean => text.trim() !== '' || imageIds.length > 0;

interface DraftStore {
  /** As it was when the editor opened: undefined while it is being read, and null without one. */
  found: Draft | null | undefined;
  keep(draft: Draft | null): void;
}

/** The one post that this account has begun on this device. */
export function useDraft(): DraftStore {
  const [storage] = useState(() => accountStorage(currentSession()));
  const [found, setFound] = useState<Draft | null>();
  useEffect(() => {
    storage
      .getItem(storageName)
      .then((stored) => setFound(JSON.parse(stored ?? 'null')))
      .catch(() => setFound(null));
  }, [storage]);

  return useMemo(
    () => ({
      found,
      keep: (draft) =>
        void (draft && hasSubstance(draft)
          ? storage.setItem(storageName, JSON.stringify(draft))
          : storage.removeItem(storageName)),
    }),
    [found, storage],
  );
}
