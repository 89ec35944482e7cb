import { listSoleCharges, type SoleCharge } from '@coulisses/contract/account';
import { transferRights } from '@coulisses/contract/memberships';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { deletionQuestion, transferPhrases } from '@/features/organisations/wording';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Hairline, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';

const phrases = {
  title: { en: 'Before you leave', fr: 'Avant de partir' },
  why: {
    en: '{count, plural, one {You alone run this organisation. Hand it over or delete it first.} other {You alone run these organisations. Hand each over or delete it first.}}',
    fr: '{count, plural, one {Personne d’autre n’administre cette structure. Transmettez-la ou supprimez-la d’abord.} other {Personne d’autre n’administre ces structures. Transmettez-les ou supprimez-les d’abord.}}',
  },
  alone: {
    en: 'No one else is in its team. Invite someone as an admin, and you can leave once they accept.',
    fr: 'Son équipe ne compte que vous. Invitez un admin : vous pourrez partir dès son accord.',
  },
  invite: { en: 'Invite someone', fr: 'Inviter quelqu’un' },
  who: { en: 'Who takes over?', fr: 'Qui prend la suite ?' },
  delete: { en: 'Delete it', fr: 'La supprimer' },
  events: { en: 'Open its events', fr: 'Voir ses événements' },
};

/** The organisations that keep their last admin from leaving, each with its ways out. */
export function SoleCharges(): ReactNode {
  const t = useTranslate();
  const charges = useRead(listSoleCharges, { staleTime: 0 }).data?.items ?? [];
  if (charges.length === 0) return null;
  return (
    <Section title={t(phrases.title)}>
      <Text>{t(phrases.why, { count: charges.length })}</Text>
      {charges.map((charge) => (
        <Charge key={charge.organisation.id} {...charge} />
      ))}
    </Section>
  );
}

function Charge({ organisation, successors, obstacle }: SoleCharge): ReactNode {
  const t = useTranslate();
  const [choosing, setChoosing] = useState(false);
  const [transfer, remove] = [useAction(transferRights), useAction(deleteOrganisation)];
  const { id, name } = organisation;
  const alone = successors.length === 0;

  function handTo({ id: userId, displayName }: PersonSummary): void {
    setChoosing(false);
    const question = { title: displayName, text: t(transferPhrases.text), action: t(transferPhrases.label) };
    void transfer.run({ params: { id }, body: { userId } }, question);
  }

  return (
    <Column role="group" aria-label={name} gap={8}>
      <OrganisationRow organisation={organisation} />
      {alone && (
        <Text kind="small" tone="muted">
          {t(phrases.alone)}
        </Text>
      )}
      {obstacle && (
        <Text kind="small" tone="accent">
          {obstacle}
        </Text>
      )}
      <Row gap={8} wrap style={{ marginBottom: 8 }}>
        {alone ? (
          <Button label={t(phrases.invite)} href={`/organisations/${id}/invite`} />
        ) : (
          <Button label={t(transferPhrases.label)} busy={transfer.busy} onPress={() => setChoosing(true)} />
        )}
        {obstacle ? (
          <Button label={t(phrases.events)} href={`/organisations/${id}/events`} />
        ) : (
          <Button
            label={t(phrases.delete)}
            busy={remove.busy}
            onPress={() => remove.run({ params: { id } }, deletionQuestion(t, name))}
          />
        )}
      </Row>
      <Hairline />
      {choosing && (
        <Sheet title={t(phrases.who)} onClose={() => setChoosing(false)}>
          <ScrollView>
            {successors.map((person) => (
              <PersonRow inset key={person.id} person={person} onPress={() => handTo(person)} />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </Column>
  );
}
