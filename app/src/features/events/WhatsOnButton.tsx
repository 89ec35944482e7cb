import { listMyOrders } from '@coulisses/contract/orders';
import { mdiTicketOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { eventPhrases } from './wording';

export function WhatsOnButton(): ReactNode {
  // Saves the tickets on the device, for someone who first looks for them in a foyer with no signal.
  usePages(listMyOrders, { staleTime: 60_000 });
  return <IconButton icon={mdiTicketOutline} label={useTranslate()(eventPhrases.whatsOn)} href="/events" />;
}
