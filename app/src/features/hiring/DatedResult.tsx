import type { AvailabilityState } from '@coulisses/contract/availability';
import type { Period } from '@coulisses/contract/rules/periods';
import { mdiCalendarCheckOutline, mdiCalendarClockOutline, mdiCalendarRemoveOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { stateLabels } from '@/features/availability/wording';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Status } from '@/ui/Status';
import { holdHref, useCanHire } from './hold';
import { hiringPhrases } from './wording';

const looks = {
  free: { icon: mdiCalendarCheckOutline, tone: 'confirmed' },
  option: { icon: mdiCalendarClockOutline, tone: 'muted' },
  busy: { icon: mdiCalendarRemoveOutline, tone: 'muted' },
} as const;

interface Props {
  userId: string;
  name: string;
  state: AvailabilityState | null | undefined;
  period: Period;
}

/** Under a person found by date. It holds a link, so it must stand outside the row's own. */
export function DatedResult({ userId, name, state, period }: Props): ReactNode {
  const t = useTranslate();
  const own = useMe().id === userId;
  const canHire = useCanHire();
  if (!state) return null;
  const label = t(hiringPhrases.hold);
  return (
    <Row spread wrap>
      <Status {...looks[state]} label={t(stateLabels[state])} />
      {canHire && !own && (
        <Button kind="text" label={label} spokenLabel={`${label}, ${name}`} href={holdHref(userId, period)} />
      )}
    </Row>
  );
}
