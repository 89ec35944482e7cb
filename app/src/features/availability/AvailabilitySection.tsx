import { getAvailability } from '@coulisses/contract/availability';
import type { ReactNode } from 'react';
import { holdHref, useCanHire } from '@/features/hiring/hold';
import { hiringPhrases } from '@/features/hiring/wording';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { MonthCalendar } from './MonthCalendar';
import { availabilityPhrases } from './wording';

const phrases = {
  prompt: {
    en: 'Mark your busy days, and be found by those who need someone on the others.',
    fr: 'Marquez vos jours pris, et apparaissez quand on cherche quelqu’un pour les autres.',
  },
  notShared: { en: 'Not shared. You can still ask.', fr: 'Non communiquées. Vous pouvez tout de même demander.' },
};

/** For a profile. */
export function AvailabilitySection({ userId, own }: { userId: string; own: boolean }): ReactNode {
  const t = useTranslate();
  const shared = useRead(getAvailability, { params: { id: userId } }).data;
  const canHire = useCanHire();
  if (!shared || !(shared.calendar || own || canHire)) return null;
  const action = own
    ? { label: t(words.edit), href: '/availability' }
    : canHire && { label: t(hiringPhrases.hold), href: holdHref(userId) };
  return (
    <Section title={t(availabilityPhrases.title)} action={action}>
      {shared.calendar ? (
        <MonthCalendar days={shared.calendar} />
      ) : (
        <Text tone="muted">{t(own ? phrases.prompt : phrases.notShared)}</Text>
      )}
    </Section>
  );
}
