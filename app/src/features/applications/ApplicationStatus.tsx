import {
  type ApplicationStatus as StatusName,
  statusLabels,
  statusLabelsForAdmin,
} from '@coulisses/contract/rules/application-status';
import {
  mdiCheck,
  mdiCheckDecagram,
  mdiClockAlertOutline,
  mdiClose,
  mdiEmailOutline,
  mdiInboxArrowDownOutline,
  mdiStar,
  mdiUndoVariant,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Status } from '@/ui/Status';
import type { Tone } from '@/ui/Text';

const looks: Record<StatusName, { icon: string; tone: Tone }> = {
  sent: { icon: mdiCheck, tone: 'confirmed' },
  shortlisted: { icon: mdiStar, tone: 'confirmed' },
  declined: { icon: mdiClose, tone: 'muted' },
  withdrawn: { icon: mdiUndoVariant, tone: 'muted' },
  hired: { icon: mdiCheckDecagram, tone: 'confirmed' },
};

const phrases = {
  offerMade: { en: 'Offer made', fr: 'Proposition envoyée' },
  offerReceived: { en: 'Offer received', fr: 'Proposition reçue' },
  undecided: { en: 'No decision in time', fr: 'Restée sans décision' },
  overdue: { en: 'No answer in time', fr: 'Restée sans réponse' },
};

interface Props {
  status: StatusName;
  admin?: boolean;
  overdue?: boolean;
  offerId?: string | null;
}

export function ApplicationStatus({ status, admin, overdue, offerId }: Props): ReactNode {
  const t = useTranslate();
  if (status === 'shortlisted' && offerId) {
    const label = t(admin ? phrases.offerMade : phrases.offerReceived);
    return <Status icon={mdiEmailOutline} tone={admin ? 'confirmed' : 'accent'} label={label} />;
  }
  if (admin && status === 'sent') {
    return <Status icon={mdiInboxArrowDownOutline} tone="accent" label={t(statusLabelsForAdmin.sent)} />;
  }
  if (overdue) {
    const label = t(status === 'sent' ? phrases.overdue : phrases.undecided);
    return <Status icon={mdiClockAlertOutline} tone={admin ? 'accent' : 'muted'} label={label} />;
  }
  return <Status {...looks[status]} label={t(statusLabels[status])} />;
}
