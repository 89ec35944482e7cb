import { type Evidence, getCase, type ModerationCase, subjectLabels } from '@coulisses/contract/moderation';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Quote } from '@/features/safety/Quote';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { serverOrigin } from '@/platform/native/server-origin';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/layout';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Headline, Section } from '@/ui/Section';
import { words } from '@/ui/words';
import { Entry, StepEntry } from './Entry';
import { decisionWording, moderationPhrases, reasonOrFilter, standingOf } from './wording';

const phrases = {
  evidence: { en: 'As reported', fr: 'Au moment du signalement' },
  open: { en: 'See it now', fr: 'Voir en ligne' },
  picture: { en: 'Reported picture {at}', fr: 'Image signalée {at}' },
  reports: { en: 'Reports', fr: 'Signalements' },
  history: { en: 'History', fr: 'Historique' },
};

export function CaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getCase, { params: useRouteId(), staleTime: 0 });
  return (
    <Screen title={t(moderationPhrases.moderation)} header="bare">
      <Loaded query={query}>{(loaded) => <CasePage {...loaded} />}</Loaded>
    </Screen>
  );
}

function CasePage(shown: ModerationCase): ReactNode {
  const t = useTranslate();
  const { id, kind, person, organisation, path, evidence, reports, steps, decisions } = shown;
  const nobody = t(words.deletedUser);
  return (
    <Body>
      <Column gap={4}>
        <Headline eyebrow={t(subjectLabels[kind])} title={t(standingOf(shown))} />
        {person && <PersonRow person={person} />}
        {organisation && <OrganisationRow organisation={organisation} />}
      </Column>
      <Section title={t(phrases.evidence)} action={path !== null && { label: t(phrases.open), href: path }}>
        <Column gap={8}>
          {evidence.map((version) => (
            <Version key={JSON.stringify(version)} {...version} />
          ))}
        </Column>
      </Section>
      <Section title={t(phrases.reports)}>
        {reports.map(({ id, reason, by, ...report }) => (
          <Entry
            key={id}
            {...report}
            title={t(reasonOrFilter(reason))}
            by={reason ? (by?.displayName ?? nobody) : undefined}
          />
        ))}
      </Section>
      {steps.length > 0 && (
        <Section title={t(phrases.history)}>
          {steps.map((step) => (
            <StepEntry key={step.id} step={step} by={step.by?.displayName ?? nobody} />
          ))}
        </Section>
      )}
      <Column gap={8}>
        {decisions.map((decision) => (
          <Button key={decision} label={t(decisionWording[decision].label)} href={`/moderation/${id}/${decision}`} />
        ))}
      </Column>
    </Body>
  );
}

function Version({ title, text, imagePaths }: Evidence): ReactNode {
  const t = useTranslate();
  return (
    <Quote title={title} text={text}>
      {imagePaths.length > 0 && (
        <Row wrap gap={4} style={{ rowGap: 4 }}>
          {imagePaths.map((path, at) => (
            <Image
              key={path}
              source={{ uri: serverOrigin + path }}
              accessibilityLabel={t(phrases.picture, { at: at + 1 })}
              contentFit="contain"
              cachePolicy="memory"
              style={{ flexGrow: 1, flexBasis: '40%', aspectRatio: 4 / 3 }}
            />
          ))}
        </Row>
      )}
    </Quote>
  );
}
