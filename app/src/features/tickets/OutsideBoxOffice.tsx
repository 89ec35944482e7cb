import type { EventDetail } from '@coulisses/contract/events';
import { getReportKey, renewReportKey, setPlacesRemaining } from '@coulisses/contract/outside-sales';
import { mdiContentCopy } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslate } from '@/platform/language';
import { copyText } from '@/platform/native/clipboard';
import { Button, IconButton } from '@/ui/Button';
import { NumberField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { ListRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Body } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';

const phrases = {
  places: { en: 'Places left', fr: 'Places restantes' },
  outOf: { en: 'Out of {capacity, number}.', fr: 'Sur {capacity, number}.' },
  saved: { en: 'The count is up to date.', fr: 'Le compte est à jour.' },
  noCapacity: {
    en: 'To show how many places are left, edit the event and give this date a capacity.',
    fr: 'Pour afficher les places restantes, modifiez l’événement et indiquez la jauge de cette date.',
  },
  reports: { en: 'Automatic count', fr: 'Décompte automatique' },
  how: {
    en: 'Your box office can report each booking to this date’s address, signed with the secret key of the run.',
    fr: 'Votre billetterie peut signaler chaque réservation à l’adresse de cette date, signée avec la clé secrète de la série.',
  },
  show: { en: 'Show the address and the key', fr: 'Afficher l’adresse et la clé' },
  key: { en: 'Secret key', fr: 'Clé secrète' },
  copy: { en: 'Copy: {name}', fr: 'Copier : {name}' },
  copied: { en: 'Copied', fr: 'Copié' },
  renew: { en: 'Replace the key', fr: 'Remplacer la clé' },
  renewQuestion: { en: 'Replace the key?', fr: 'Remplacer la clé ?' },
  renewText: {
    en: 'Reports signed with the old key are refused from now on, for every date of the run.',
    fr: 'Les signalements signés avec l’ancienne clé seront refusés, pour toutes les dates de la série.',
  },
};

export function OutsideBoxOffice({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const { id, capacity, placesRemaining } = event;
  return (
    <Body>
      {capacity === null ? (
        <Text tone="muted">{t(phrases.noCapacity)}</Text>
      ) : (
        <>
          <PlacesForm key={placesRemaining} id={id} capacity={capacity} placesRemaining={placesRemaining ?? capacity} />
          <ReportKey id={id} />
        </>
      )}
    </Body>
  );
}

function PlacesForm({
  id,
  capacity,
  placesRemaining,
}: {
  id: string;
  capacity: number;
  placesRemaining: number;
}): ReactNode {
  const t = useTranslate();
  const form = useForm(setPlacesRemaining, {
    params: { id },
    defaults: { placesRemaining },
    onSaved: () => toast(t(phrases.saved)),
  });
  return (
    <Column gap={12}>
      <NumberField form={form} name="placesRemaining" label={t(phrases.places)} hint={t(phrases.outOf, { capacity })} />
      <ErrorText message={form.failure} />
      <Button kind="filled" label={t(words.save)} busy={form.busy} onPress={form.submit} />
    </Column>
  );
}

function ReportKey({ id }: { id: string }): ReactNode {
  const t = useTranslate();
  const params = { id };
  // Not a query, so that the secret is never saved on the device.
  const [secret, setSecret] = useState<{ key: string; reportUrl: string }>();
  const reveal = useAction(getReportKey, setSecret);
  const renew = useAction(renewReportKey, setSecret);
  const question = { title: t(phrases.renewQuestion), text: t(phrases.renewText), action: t(phrases.renew) };
  return (
    <Section title={t(phrases.reports)}>
      <Text tone="muted" style={{ marginBottom: 8 }}>
        {t(phrases.how)}
      </Text>
      {secret ? (
        <>
          <Copyable name={t(words.address)} text={secret.reportUrl} />
          <Copyable name={t(phrases.key)} text={secret.key} />
          <Button label={t(phrases.renew)} busy={renew.busy} onPress={() => renew.run({ params }, question)} />
        </>
      ) : (
        <Button label={t(phrases.show)} busy={reveal.busy} onPress={() => reveal.run({ params })} />
      )}
    </Section>
  );
}

function Copyable({ name, text }: { name: string; text: string }): ReactNode {
  const t = useTranslate();
  const copy = (): Promise<void> => copyText(text).then(() => toast(t(phrases.copied)));
  return (
    <ListRow
      title={name}
      detail={text}
      end={<IconButton icon={mdiContentCopy} label={t(phrases.copy, { name })} onPress={copy} />}
    />
  );
}
