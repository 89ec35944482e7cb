import { importResume, type ResumePreview, type ResumeSection, resumeSections } from '@coulisses/contract/resumes';
import type { ReactNode } from 'react';
import { sectionTitles } from '@/features/profiles/wording';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { ListRow } from '@/ui/ListRow';
import { goBack } from '@/ui/moves';
import { Body } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { EntryChoices, freshEntries } from './EntryChoices';

const phrases = {
  untick: {
    en: 'Untick what you do not want on your profile.',
    fr: 'Décochez ce que vous ne voulez pas sur votre profil.',
  },
  known: {
    en: '{count, plural, one {# entry is} other {# entries are}} on your profile already.',
    fr: '{count, plural, one {# élément figure} other {# éléments figurent}} déjà sur votre profil.',
  },
  nothing: { en: 'Nothing new in this file.', fr: 'Rien de nouveau dans ce fichier.' },
  add: { en: 'Add to my profile', fr: 'Ajouter à mon profil' },
  added: {
    en: '{added, plural, =0 {Nothing} one {# entry} other {# entries}} added to your profile',
    fr: '{added, plural, =0 {Aucun élément ajouté} one {# élément ajouté} other {# éléments ajoutés}} à votre profil',
  },
  leftOut: { en: 'Left out', fr: 'Non repris' },
  another: { en: 'Choose another file', fr: 'Choisir un autre fichier' },
};

export function ResumeForm({ preview, onRestart }: { preview: ResumePreview; onRestart(): void }): ReactNode {
  const t = useTranslate();
  const ticked = <Name extends ResumeSection>(section: Name) =>
    freshEntries(preview, section).slice(0, preview.room[section]);
  const form = useForm(importResume, {
    defaults: {
      career: ticked('career'),
      works: ticked('works'),
      skills: ticked('skills'),
      links: ticked('links'),
      bio: preview.bio,
    },
    onSaved({ added }) {
      toast(t(phrases.added, { added }));
      goBack();
    },
  });
  const entries = resumeSections.flatMap((section): { known: boolean }[] => preview[section]);
  const count = entries.filter(({ known }) => known).length;
  const known = count > 0 && <Text tone="muted">{t(phrases.known, { count })}</Text>;
  const rest = (
    <>
      {preview.leftOut.length > 0 && (
        <Section title={t(phrases.leftOut)}>
          {preview.leftOut.map(({ what, why }) => (
            <ListRow key={what + why} title={what} detail={why} />
          ))}
        </Section>
      )}
      <Button label={t(phrases.another)} onPress={onRestart} />
    </>
  );

  if (count === entries.length && !preview.bio)
    return (
      <Body>
        <Text kind="strong">{t(phrases.nothing)}</Text>
        {known}
        {rest}
      </Body>
    );
  return (
    <FormBody form={form} submitLabel={t(phrases.add)}>
      <Text tone="muted">{t(phrases.untick)}</Text>
      {known}
      {preview.bio !== '' && <TextField optional form={form} name="bio" label={t(sectionTitles.bio)} lines={5} />}
      {resumeSections.map((section) => (
        <EntryChoices key={section} {...{ form, preview, section }} />
      ))}
      {rest}
    </FormBody>
  );
}
