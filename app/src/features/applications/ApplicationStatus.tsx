import type { Phrase } from '@coulisses/contract/core/language';
import type { ApplicationStatus as StatusName } from '@coulisses/contract/rules/application-status';
import { mdiCheck, mdiClose, mdiInboxArrowDownOutline, mdiStar, mdiUndoVariant } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Status } from '@/ui/Status';
import type { Tone } from '@/ui/Text';

interface Look {
  label: Phrase;
  icon: string;
  tone: Tone;
}

const forApplicant: Record<StatusName, Look> = {
  sent: { label: { en: 'Applied', fr: 'Candidature envoyée' }, icon: mdiCheck, tone: 'confirmed' },
  shortlisted: { label: { en: 'Shortlisted', fr: 'Présélectionnée' }, icon: mdiStar, tone: 'confirmed' },
  declined: { label: { en: 'Declined', fr: 'Non retenue' }, icon: mdiClose, tone: 'muted' },
  withdrawn: { label: { en: 'Withdrawn', fr: 'Retirée' }, icon: mdiUndoVariant, tone: 'muted' },
};

export const forAdmin: Record<StatusName, Look> = {
  ...forApplicant,
  sent: { label: { en: 'To review', fr: 'À étudier' }, icon: mdiInboxArrowDownOutline, tone: 'accent' },
};

export function ApplicationStatus({ status, admin }: { status: StatusName; admin?: boolean }): ReactNode {
  const { label, ...look } = (admin ? forAdmin : forApplicant)[status];
  return <Status {...look} label={useTranslate()(label)} />;
}
