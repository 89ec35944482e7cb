import { listSanctions, type Sanction, subjectLabels } from '@coulisses/contract/moderation';
import { mdiShieldCheckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Quote } from '@/features/safety/Quote';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { StepEntry } from './Entry';
import { SuspendedActions } from './SuspendedActions';
import { moderationPhrases } from './wording';

const phrases = {
  suspended: { en: 'Account suspended', fr: 'Compte suspendu' },
  meaning: {
    en: 'Your profile and what you published are hidden, and you cannot use Coulisses. Nothing has been erased.',
    fr: 'Votre profil et vos contenus sont masqués, et vous ne pouvez plus utiliser Coulisses. Rien n’a été effacé.',
  },
  none: { en: 'No decision concerns you', fr: 'Aucune décision ne vous concerne' },
  what: {
    en: 'If a moderator removes something of yours, you can read why and contest it here.',
    fr: 'Si la modération retire un de vos contenus, vous pourrez lire pourquoi et contester ici.',
  },
  pending: { en: 'A moderator will answer you by e-mail.', fr: 'La modération vous répondra par e-mail.' },
  bookings: { en: 'Bookings and refunds', fr: 'Réservations et remboursements' },
};

/** It is also the one screen of a suspended account. */
export function SanctionsScreen(): ReactNode {
  const t = useTranslate();
  const { suspended } = useMe();
  const notice = (
    <Column inset>
      <Text tone="muted">{t(phrases.meaning)}</Text>
    </Column>
  );
  return (
    <Screen
      title={t(suspended ? phrases.suspended : moderationPhrases.sanctions)}
      header={suspended ? 'tab' : 'titled'}
    >
      <PagedList
        pages={usePages(listSanctions)}
        header={suspended ? notice : undefined}
        footer={suspended ? <SuspendedActions /> : undefined}
        empty={{ icon: mdiShieldCheckOutline, title: t(phrases.none), text: t(phrases.what) }}
        renderItem={(sanction) => <SanctionCard {...sanction} />}
      />
    </Screen>
  );
}

function SanctionCard({ id, kind, status, organisation, excerpt, steps, appeal, canAppeal }: Sanction): ReactNode {
  const t = useTranslate();
  const { suspended } = useMe();
  const hidesEvents = status === 'suspended' || (status === 'removed' && (kind === 'event' || kind === 'organisation'));
  return (
    <Column role="article" inset gap={8} style={{ paddingVertical: 16 }}>
      <Text kind="eyebrow" tone="muted">
        {dotted(t(subjectLabels[kind]), organisation?.name)}
      </Text>
      <Quote text={excerpt} lines={4} />
      <Column>
        {steps.map((step) => (
          <StepEntry key={step.id} step={step} />
        ))}
      </Column>
      {appeal === 'pending' && <Text tone="muted">{t(phrases.pending)}</Text>}
      {canAppeal && <Button label={t(moderationPhrases.contest)} href={`/sanctions/${id}`} />}
      {organisation && hidesEvents && !suspended && (
        <Button label={t(phrases.bookings)} href={`/organisations/${organisation.id}/events`} />
      )}
    </Column>
  );
}
