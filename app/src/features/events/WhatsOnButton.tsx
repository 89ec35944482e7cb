import { mdiTicketOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { eventPhrases } from './wording';

export function WhatsOnButton(): ReactNode {
  return <IconButton icon={mdiTicketOutline} label={useTranslate()(eventPhrases.whatsOn)} href="/events" />;
}
