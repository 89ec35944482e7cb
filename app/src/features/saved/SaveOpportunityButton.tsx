import type { Opportunity } from '@coulisses/contract/opportunities';
import {
  getSavedState,
  listSavedOpportunities,
  type SavedState,
  saveOpportunity,
  unsaveOpportunity,
} from '@coulisses/contract/saved';
import { mdiBookmark, mdiBookmarkOutline } from '@mdi/js';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '@/platform/api/client';
import { keyOf, useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { useSwitch } from '@/ui/use-switch';

const phrases = {
  save: { en: 'Save for later', fr: 'Mettre en favori' },
  unsave: { en: 'Remove from saved', fr: 'Retirer des favoris' },
};

export function SaveOpportunityButton({ opportunity: { id, status } }: { opportunity: Opportunity }): ReactNode {
  const t = useTranslate();
  const cache = useQueryClient();
  const request = { params: { id } };
  const { data } = useRead(getSavedState, request);

  async function send(on: boolean): Promise<SavedState> {
    const reply = await call(on ? saveOpportunity : unsaveOpportunity, request);
    void cache.invalidateQueries({ queryKey: keyOf(listSavedOpportunities) });
    return reply;
  }
  const { on, toggle } = useSwitch(
    { key: `saved/${id}`, send, store: (reply) => cache.setQueryData(keyOf(getSavedState, request), reply) },
    { on: data?.saved ?? false, count: 0 },
  );
  if (status !== 'open' && !on) return null;
  return (
    <IconButton
      icon={on ? mdiBookmark : mdiBookmarkOutline}
      tone={on ? 'accent' : 'ink'}
      label={t(on ? phrases.unsave : phrases.save)}
      disabled={!data}
      onPress={toggle}
    />
  );
}
