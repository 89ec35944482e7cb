import { legalTitles } from '@coulisses/contract/legal';
import { completeOnboarding } from '@coulisses/contract/onboarding';
import { organisationTypeLabels } from '@coulisses/contract/summaries';
import type { ReactNode } from 'react';
import { openLegalPage } from '@/features/legal/open-legal-page';
import { organisationPhrases } from '@/features/organisations/wording';
import { IdentityFields } from '@/features/profiles/editors/IdentityFields';
import { signInPhrases } from '@/features/sessions/wording';
import { useTranslate } from '@/platform/language';
import { signOut } from '@/platform/session/session';
import { useOptionalMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { CheckField, ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { OptionalGroup } from '@/ui/form/OptionalGroup';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column, Hairline, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { HeaderButton } from '@/ui/ScreenHeader';
import { words } from '@/ui/words';

const phrases = {
  title: { en: 'Your profile', fr: 'Votre profil' },
  organisationHint: {
    en: 'For a company, a production or a school that recruits.',
    fr: 'Pour une compagnie, une production ou une école qui recrute.',
  },
  accept: { en: 'I accept the terms of use', fr: 'J’accepte les conditions d’utilisation' },
  finish: { en: 'Enter Coulisses', fr: 'Entrer en coulisses' },
};

export function OnboardingScreen(): ReactNode {
  const t = useTranslate();
  const userId = useOptionalMe()?.id ?? '';
  // Once the account is read again, the navigator finds a complete profile and opens the feed.
  const form = useForm(completeOnboarding, {
    defaults: { displayName: '', tradeId: '', tradeForm: 'both', fields: [], cityId: '', acceptTerms: false },
  });
  return (
    <Screen
      title={t(phrases.title)}
      header="tab"
      actions={<HeaderButton label={t(signInPhrases.signOut)} onPress={signOut} />}
    >
      <FormBody form={form} submitLabel={t(phrases.finish)}>
        <IdentityFields form={form} userId={userId} />
        <Hairline />
        <OptionalGroup
          form={form}
          name="organisation"
          label={t(organisationPhrases.create)}
          hint={t(phrases.organisationHint)}
          blank={{ name: '', type: 'company', description: '' }}
          absent={undefined}
        >
          <TextField form={form} name="organisation.name" label={t(organisationPhrases.name)} />
          <ChoiceField
            form={form}
            name="organisation.type"
            label={t(organisationPhrases.type)}
            options={optionsFrom(organisationTypeLabels, t)}
          />
          <TextField optional form={form} name="organisation.description" label={t(words.description)} lines={4} />
        </OptionalGroup>
        <Hairline />
        <Column style={{ alignItems: 'flex-start' }}>
          <CheckField form={form} name="acceptTerms" label={t(phrases.accept)} />
          <Row gap={24} wrap>
            <Button kind="text" label={t(legalTitles.terms)} onPress={() => openLegalPage('terms')} />
            <Button kind="text" label={t(legalTitles.privacy)} onPress={() => openLegalPage('privacy')} />
          </Row>
        </Column>
      </FormBody>
    </Screen>
  );
}
