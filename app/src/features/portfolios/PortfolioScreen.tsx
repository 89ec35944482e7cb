import { getPortfolio, type Portfolio, setPortfolio } from '@coulisses/contract/portfolios';
import { mdiEarth, mdiLockOutline, mdiOpenInNew, mdiShareVariantOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { ToggleField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { TextField, webAddressInput } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column, Hairline, Row } from '@/ui/layout';
import { Fresh, Screen } from '@/ui/Screen';
import { Fact } from '@/ui/Section';
import { toast } from '@/ui/toast';
import { useShare } from '@/ui/use-share';
import { words } from '@/ui/words';
import { publicPage } from './wording';

const phrases = {
  isOn: { en: 'The page is online', fr: 'La page est en ligne' },
  isOff: { en: 'The page is off', fr: 'La page est désactivée' },
  onlyMembers: {
    en: 'Only members of Coulisses see the profile.',
    fr: 'Seuls les membres de Coulisses voient le profil.',
  },
  open: { en: 'Open', fr: 'Ouvrir' },
  switch: { en: 'Visible to anyone', fr: 'Visible de tous' },
  person: {
    en: 'Your photo, bio, works, credits, career, skills, links and CV, open without an account and to search engines. Never your posts or availability.',
    fr: 'Photo, bio, réalisations, crédits, parcours, compétences, liens et CV, visibles sans compte et par les moteurs de recherche. Jamais vos publications ni vos disponibilités.',
  },
  organisation: {
    en: 'The description, every project, events and public opportunities, open without an account and to search engines. Never the team or the posts.',
    fr: 'La présentation, tous les projets, les événements et les offres publiques, visibles sans compte et par les moteurs de recherche. Jamais l’équipe ni les publications.',
  },
  moves: {
    en: '{url}. Links already sent will stop working.',
    fr: '{url}. Les liens déjà envoyés ne fonctionneront plus.',
  },
  contact: { en: 'Contact e-mail', fr: 'E-mail de contact' },
  personContact: {
    en: 'Yours or your agent’s. Shown on the page and on your CV.',
    fr: 'Le vôtre ou celui de votre agent. Il figure sur la page et sur votre CV.',
  },
  organisationContact: { en: 'Shown on the page.', fr: 'Il figure sur la page.' },
  saved: { en: 'Saved', fr: 'Enregistré' },
};

const withoutScheme = (url: string): string => url.replace(/^https?:\/\//, '');

export function PortfolioScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const portfolio = useRead(getPortfolio, { params });
  return (
    <Screen title={t(publicPage)}>
      <Fresh query={portfolio}>
        {(saved) => <PortfolioForm key={JSON.stringify(saved)} {...params} saved={saved} />}
      </Fresh>
    </Screen>
  );
}

function PortfolioForm({ id, saved }: { id: string; saved: Portfolio }): ReactNode {
  const t = useTranslate();
  const share = useShare();
  const kind = useMe().id === id ? 'person' : 'organisation';
  const { url, ...defaults } = saved;
  const form = useForm(setPortfolio, { params: { id }, defaults, onSaved: () => toast(t(phrases.saved)) });
  const name = useWatch({ control: form.fields.control, name: 'name' });
  const address = withoutScheme(url.slice(0, url.lastIndexOf('@') + 1)) + name.trim().toLowerCase().replace(/^@/, '');
  const moves = saved.isPublic && address !== withoutScheme(url);
  return (
    <FormBody form={form}>
      {saved.isPublic ? (
        <Column gap={12}>
          <Fact icon={mdiEarth} text={t(phrases.isOn)} detail={withoutScheme(url)} />
          <Row>
            <Button
              fill
              icon={mdiShareVariantOutline}
              label={t(words.share)}
              onPress={() => share(withoutScheme(url), url)}
            />
            <Button fill icon={mdiOpenInNew} label={t(phrases.open)} href={url} />
          </Row>
        </Column>
      ) : (
        <Fact icon={mdiLockOutline} text={t(phrases.isOff)} detail={t(phrases.onlyMembers)} />
      )}
      <Column>
        <Hairline />
        <ToggleField form={form} name="isPublic" label={t(phrases.switch)} hint={t(phrases[kind])} />
      </Column>
      <TextField
        form={form}
        name="name"
        label={t(words.address)}
        hint={moves ? t(phrases.moves, { url: address }) : address}
        {...webAddressInput}
      />
      <TextField
        optional
        nullable
        form={form}
        name="contactEmail"
        label={t(phrases.contact)}
        hint={t(phrases[`${kind}Contact`])}
        {...webAddressInput}
        inputMode="email"
      />
    </FormBody>
  );
}
