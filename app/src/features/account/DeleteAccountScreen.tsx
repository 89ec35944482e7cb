import { deleteAccount } from '@coulisses/contract/account';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { signOut } from '@/platform/session/session';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SoleCharges } from './SoleCharges';
import { accountPhrases } from './wording';

const phrases = {
  goes: { en: 'What is erased', fr: 'Ce qui est effacé' },
  goesText: {
    en: 'Your profile, works, projects, credits, posts, Bravos, follows, photos and documents. Your open applications are withdrawn. This cannot be undone.',
    fr: 'Votre profil, vos réalisations, projets, crédits, publications, bravos, abonnements, photos et documents. Vos candidatures en cours sont retirées. Cette action est définitive.',
  },
  copy: { en: 'Download a copy first', fr: 'Télécharger d’abord une copie' },
  stays: { en: 'What stays', fr: 'Ce qui reste' },
  staysText: {
    en: 'The text of the messages that you sent, under “Deleted user”; posts that you made for an organisation; and paid orders, which accounting needs and whose tickets stay valid.',
    fr: 'Le texte des messages que vous avez envoyés, sous la mention « Compte supprimé » ; vos publications au nom d’une structure ; et les commandes payées, nécessaires à la comptabilité, dont les billets restent valables.',
  },
  confirm: { en: 'Type DELETE to confirm', fr: 'Saisissez DELETE pour confirmer' },
  submit: { en: 'Delete my account', fr: 'Supprimer mon compte' },
};

export function DeleteAccountScreen(): ReactNode {
  const t = useTranslate();
  const form = useForm(deleteAccount, { defaults: { confirm: '' }, onSaved: signOut });
  return (
    <Screen title={t(accountPhrases.deleteAccount)}>
      <FormBody disposable form={form} submitLabel={t(phrases.submit)}>
        <SoleCharges />
        <Section title={t(phrases.goes)}>
          <Text>{t(phrases.goesText)}</Text>
          <Row>
            <Button kind="text" label={t(phrases.copy)} href="/settings/data" />
          </Row>
        </Section>
        <Section title={t(phrases.stays)}>
          <Text>{t(phrases.staysText)}</Text>
        </Section>
        <TextField
          form={form}
          name="confirm"
          label={t(phrases.confirm)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormBody>
    </Screen>
  );
}
