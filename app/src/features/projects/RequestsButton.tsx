import { getRequests } from '@coulisses/contract/requests';
import { mdiInboxOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { projectPhrases } from './wording';

const waiting = { en: 'Requests, {count, number} waiting', fr: 'Demandes, {count, number} en attente' };

export function RequestsButton(): ReactNode {
  const t = useTranslate();
  const count = Object.values(useRead(getRequests).data ?? {}).flat().length;
  return (
    <IconButton
      icon={mdiInboxOutline}
      label={t(count ? waiting : projectPhrases.requests, { count })}
      badge={count}
      href="/requests"
    />
  );
}
