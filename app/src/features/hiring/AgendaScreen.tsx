import { countAwaitedAnswers, listAgenda, type Option } from '@coulisses/contract/hiring';
import type { OptionSide } from '@coulisses/contract/rules/option-status';
import { nameOf } from '@coulisses/contract/summaries';
import { mdiCalendarBlankOutline, mdiCalendarEditOutline, mdiCalendarSyncOutline } from '@mdi/js';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { availabilityPhrases } from '@/features/availability/wording';
import { usePages, useRead } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { Avatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { Choices, optionsFrom } from '@/ui/Choices';
import { Column, Hairline, Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Status } from '@/ui/Status';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { useCanHire } from './hold';
import { awaitsViewer, NextStep } from './NextStep';
import { hiringPhrases, useOptionWording } from './wording';

const sides = {
  person: { en: 'My dates', fr: 'Mes dates' },
  hirer: { en: 'Hiring', fr: 'Mes embauches' },
};

const times = {
  current: { en: 'Coming', fr: 'À venir' },
  past: { en: 'Past', fr: 'Historique' },
};

const phrases = {
  when: { en: 'Period', fr: 'Période' },
  none: { en: 'No option or booking', fr: 'Aucune option, aucun engagement' },
  person: {
    en: 'Requests for your dates arrive here, and you answer with a tap.',
    fr: 'Les demandes de dates arrivent ici, et vous répondez d’un geste.',
  },
  hirer: {
    en: 'Search for who is free, and ask them to hold the dates.',
    fr: 'Cherchez qui est libre, puis posez une option.',
  },
  mark: { en: 'Mark my availability', fr: 'Indiquer mes disponibilités' },
};

export function AgendaScreen(): ReactNode {
  const t = useTranslate();
  const runsOrganisation = useManagedOrganisations().length > 0;
  const awaited = useRead(countAwaitedAnswers).data?.count;
  const [side, setSide] = useState<OptionSide>(runsOrganisation && !awaited ? 'hirer' : 'person');
  const [when, setWhen] = useState<keyof typeof times>('current');
  const action = {
    person: { label: t(phrases.mark), href: '/availability' },
    hirer: { label: t(words.findPeople), onPress: () => router.dismissTo('/search') },
  }[side];
  return (
    <Screen
      title={t(hiringPhrases.agenda)}
      actions={
        <>
          <IconButton icon={mdiCalendarEditOutline} label={t(availabilityPhrases.title)} href="/availability" />
          <IconButton icon={mdiCalendarSyncOutline} label={t(hiringPhrases.subscription)} href="/agenda/subscription" />
        </>
      }
    >
      <Column gap={6}>
        {useCanHire() && <Segments<OptionSide> options={optionsFrom(sides, t)} chosen={side} onPick={setSide} />}
        <Column inset>
          <Choices<keyof typeof times>
            label={t(phrases.when)}
            options={optionsFrom(times, t)}
            chosen={when}
            onPick={setWhen}
          />
        </Column>
        <Hairline inset />
      </Column>
      <PagedList
        pages={usePages(listAgenda, { query: { side, when } })}
        renderItem={(option) => <OptionRow key={option.id} option={option} />}
        empty={{ icon: mdiCalendarBlankOutline, title: t(phrases.none), text: t(phrases[side]), action }}
      />
    </Screen>
  );
}

const sameDays = { en: 'Same days as {names}', fr: 'Aux mêmes dates que {names}' };

function OptionRow({ option }: { option: Option }): ReactNode {
  const t = useTranslate();
  const severalHirers = useManagedOrganisations().length > 1;
  const { kind, other, otherName, dates, pay, expiry, standing } = useOptionWording(option);
  const { id, role, side, hirer, project, clashes } = option;
  const names = [...new Set(clashes.filter(({ fits }) => !fits).map(({ hirerName }) => hirerName))].join(', ');
  return (
    <Column inset gap={10} style={{ paddingVertical: 14 }}>
      <Tappable href={`/options/${id}`} style={{ gap: 6 }}>
        <Row gap={12}>
          <Column fill gap={2}>
            <Text kind="eyebrow" tone="muted">
              {dotted(kind, side === 'hirer' && severalHirers && nameOf(hirer), project?.title)}
            </Text>
            <Text kind="name">{dates}</Text>
            <Text tone="muted">{dotted(role, otherName)}</Text>
          </Column>
          <Avatar of={other} />
        </Row>
        {pay && <Text kind="strong">{pay}</Text>}
        {names !== '' && <Text kind="small">{t(sameDays, { names })}</Text>}
        <Row spread wrap>
          <Status {...standing} />
          <Text kind="small" tone="muted">
            {expiry}
          </Text>
        </Row>
      </Tappable>
      {awaitsViewer(option) && <NextStep option={option} />}
    </Column>
  );
}
