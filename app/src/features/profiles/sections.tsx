import type { CareerEntry, CareerKind } from '@coulisses/contract/profiles';
import { mdiOpenInNew, mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { DiplomaStanding } from '@/features/organisations/DiplomaStanding';
import { dotted, hostOf, useFormat } from '@/platform/format';
import { type Translate, useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Tags } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { ListRow, OrganisationRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { YearRow } from '@/ui/YearRow';
import { ProfileSection, type SectionProps } from './ProfileSection';
import { sectionTitles } from './wording';

const prompts = {
  bio: { en: 'Say what you do, and for whom.', fr: 'Dites ce que vous faites, et pour qui.' },
  trades: { en: 'Do you wear more than one hat?', fr: 'Vous avez plusieurs casquettes ?' },
  skills: {
    en: 'Desks, software, licences: people search for these.',
    fr: 'Consoles, logiciels, habilitations : c’est ce que l’on cherche.',
  },
  work: { en: 'Where you have worked.', fr: 'Là où vous avez travaillé.' },
  education: { en: 'Where you learned your trade.', fr: 'Là où vous avez appris le métier.' },
  organisations: {
    en: 'Run a company, a production or a school? Give it a page.',
    fr: 'Vous dirigez une compagnie, une production ou une école ? Créez sa page.',
  },
  links: { en: 'Your reel, your site, your recordings.', fr: 'Votre bande démo, votre site, vos enregistrements.' },
};

const phrases = {
  ongoing: { en: 'ongoing', fr: 'en cours' },
  until: { en: 'until {year}', fr: 'jusqu’en {year}' },
};

function frame(
  name: 'bio' | 'trades' | 'skills' | 'links',
  own: boolean,
): Omit<Parameters<typeof ProfileSection>[0], 'empty'> {
  return { title: sectionTitles[name], prompt: prompts[name], editor: `/profile/${name}`, own };
}

export function Bio({ profile: { bio }, own }: SectionProps): ReactNode {
  return (
    <ProfileSection {...frame('bio', own)} empty={bio === ''}>
      <Text>{bio}</Text>
    </ProfileSection>
  );
}

export function FurtherTrades({ profile: { furtherTradeIds, tradeForm }, own }: SectionProps): ReactNode {
  const format = useFormat();
  return (
    <ProfileSection {...frame('trades', own)} empty={furtherTradeIds.length === 0}>
      <Tags labels={furtherTradeIds.map((id) => format.trade(id, tradeForm))} />
    </ProfileSection>
  );
}

export function Skills({ profile: { skills }, own }: SectionProps): ReactNode {
  return (
    <ProfileSection {...frame('skills', own)} empty={skills.length === 0}>
      <Tags labels={skills} />
    </ProfileSection>
  );
}

export function Links({ profile: { links }, own }: SectionProps): ReactNode {
  return (
    <ProfileSection {...frame('links', own)} empty={links.length === 0}>
      {links.map(({ label, url }) => (
        <ListRow
          key={label + url}
          href={url}
          title={label || hostOf(url)}
          detail={label && hostOf(url)}
          start={<Icon path={mdiOpenInNew} size={20} tone="muted" />}
        />
      ))}
    </ProfileSection>
  );
}

function ending({ startYear, endYear }: CareerEntry, t: Translate): string | false {
  if (endYear === null) return t(phrases.ongoing);
  return endYear !== startYear && t(phrases.until, { year: String(endYear) });
}

export function Career({ profile, own, kind }: SectionProps & { kind: CareerKind }): ReactNode {
  const t = useTranslate();
  const entries = profile.career.filter((entry) => entry.kind === kind);
  return (
    <ProfileSection
      adds
      own={own}
      title={sectionTitles[kind]}
      prompt={prompts[kind]}
      editor={`/career/new?kind=${kind}`}
      empty={entries.length === 0}
    >
      <Column>
        {entries.map((entry) => (
          <YearRow
            key={entry.id}
            year={String(entry.startYear)}
            title={entry.title}
            detail={dotted(entry.employer, ending(entry, t))}
            note={entry.description || undefined}
            end={
              own && (
                <IconButton
                  icon={mdiPencilOutline}
                  tone="muted"
                  label={`${t(words.edit)}, ${entry.title}`}
                  href={`/career/${entry.id}`}
                />
              )
            }
          >
            {kind === 'education' && <DiplomaStanding entry={entry} own={own} />}
          </YearRow>
        ))}
      </Column>
    </ProfileSection>
  );
}

export function Organisations({ profile: { organisations }, own }: SectionProps): ReactNode {
  return (
    <ProfileSection
      adds
      own={own}
      title={words.organisations}
      prompt={prompts.organisations}
      editor="/organisations/new"
      empty={organisations.length === 0}
    >
      {organisations.map((organisation) => (
        <OrganisationRow key={organisation.id} organisation={organisation} />
      ))}
    </ProfileSection>
  );
}
