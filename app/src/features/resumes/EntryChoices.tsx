import type { BodyInput } from '@coulisses/contract/core/endpoint';
import type { importResume, ResumePreview, ResumeSection } from '@coulisses/contract/resumes';
import { mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';
import { sectionTitles } from '@/features/profiles/wording';
import { dotted, hostOf } from '@/platform/format';
import { type Translate, useTranslate } from '@/platform/language';
import { Chip } from '@/ui/Chip';
import { CheckRow } from '@/ui/form/ChoiceField';
import { useField } from '@/ui/form/Field';
import type { FormFor } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';

const phrases = {
  since: { en: 'since {year}', fr: 'depuis {year}' },
  room: {
    en: '{room, plural, =0 {Your profile has no room for more.} other {Your profile has room for # more.}}',
    fr: '{room, plural, =0 {Il ne reste plus de place sur votre profil.} one {Il reste # place sur votre profil.} other {Il reste # places sur votre profil.}}',
  },
};

const titles = { ...sectionTitles, career: { en: 'Career and education', fr: 'Parcours et formation' } };

type Entry<Name extends ResumeSection = ResumeSection> = ResumePreview[Name][number] & { at: number };

/** The form keeps copies of what is ticked, so each entry carries its place. */
export function freshEntries<Name extends ResumeSection>(preview: ResumePreview, section: Name): Entry<Name>[] {
  const entries: ResumePreview[Name][number][] = preview[section];
  return entries.filter(({ known }) => !known).map((entry, at) => ({ ...entry, at }));
}

function wording(entry: Entry, t: Translate): { label: string; detail?: string } {
  if ('name' in entry) return { label: entry.name };
  if ('url' in entry) return { label: entry.label || hostOf(entry.url), detail: entry.url };
  if ('role' in entry) return { label: entry.title, detail: dotted(entry.role, String(entry.year)) };
  const { title, employer, startYear, endYear } = entry;
  const years = endYear ? [...new Set([startYear, endYear])].join('–') : t(phrases.since, { year: String(startYear) });
  return { label: title, detail: dotted(employer, years) };
}

interface Props {
  form: FormFor<typeof importResume>;
  preview: ResumePreview;
  section: ResumeSection;
}

export function EntryChoices({ form, preview, section }: Props): ReactNode {
  const t = useTranslate();
  const { value, set, error } = useField<Entry[], BodyInput<typeof importResume>>(form, section);
  const entries = freshEntries(preview, section);
  if (entries.length === 0) return null;
  const room = preview.room[section];
  const choices = entries.map((entry) => {
    const checked = value.some(({ at }) => at === entry.at);
    const onPress = (): void => set(checked ? value.filter(({ at }) => at !== entry.at) : [...value, entry]);
    const { label, detail } = wording(entry, t);
    return section === 'skills' ? (
      <Chip
        key={entry.at}
        role="checkbox"
        aria-checked={checked}
        icon={checked ? mdiCheck : undefined}
        selected={checked}
        {...{ label, onPress }}
      />
    ) : (
      <CheckRow key={entry.at} {...{ label, detail, checked, onPress }} />
    );
  });
  return (
    <Section title={t(titles[section])}>
      {entries.length > room && (
        <Text kind="small" tone={value.length > room ? 'accent' : 'muted'}>
          {t(phrases.room, { room })}
        </Text>
      )}
      <ErrorText message={error} />
      {section === 'skills' ? (
        <Row wrap gap={6}>
          {choices}
        </Row>
      ) : (
        choices
      )}
    </Section>
  );
}
