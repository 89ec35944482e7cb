import { countAwaitedAnswers } from '@coulisses/contract/hiring';
import { mdiCalendarBlankOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { hiringPhrases } from './wording';

const awaited = { en: 'Agenda, {count} to answer', fr: 'Agenda, {count} en attente de réponse' };

/** For the header of one's own profile. */
export function AgendaButton(): ReactNode {
  const t = useTranslate();
  const count = useRead(countAwaitedAnswers).data?.count;
  const label = count ? t(awaited, { count }) : t(hiringPhrases.agenda);
  return <IconButton icon={mdiCalendarBlankOutline} label={label} badge={count} href="/agenda" />;
}
