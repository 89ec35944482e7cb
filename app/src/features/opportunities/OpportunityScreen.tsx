import { getOpportunity, type ListingSource, type Opportunity } from '@coulisses/contract/opportunities';
import { gatheredFrom, notStated } from '@coulisses/contract/rules/opportunity-wording';
import {
  mdiCalendarBlankOutline,
  mdiCashMultiple,
  mdiClockOutline,
  mdiFileImportOutline,
  mdiMapMarkerOutline,
  mdiReplyOutline,
  mdiRss,
  mdiToolboxOutline,
  mdiWeb,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { AnswerRate } from '@/features/applications/AnswerRate';
import { publicPage } from '@/features/portfolios/wording';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { projectPhrases } from '@/features/projects/wording';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { SaveOpportunityButton } from '@/features/saved/SaveOpportunityButton';
import { useRead } from '@/platform/api/hooks';
import { hostOf, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { openPage } from '@/platform/native/browser';
import { useRouteId } from '@/platform/use-route-id';
import { ActionRow, OrganisationRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { Body, Loaded, PinnedBar, Screen } from '@/ui/Screen';
import { Fact, Headline, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { AdminBar, AdminMenu } from './AdminActions';
import { ApplyBar } from './ApplyBar';
import { employerOf, opportunityPhrases, useWording } from './wording';

const phrases = {
  ...opportunityPhrases,
  deadline: {
    en: 'Deadline: {date} at midnight, {city} time',
    fr: 'Date limite : {date} à minuit, heure locale ({city})',
  },
  replyBy: { en: 'An answer by {date}', fr: 'Réponse d’ici le {date}' },
  fromFile: { en: 'Imported from a file', fr: 'Importée depuis un fichier' },
  original: { en: 'Original page on {site}', fr: 'Page d’origine sur {site}' },
};

export function OpportunityScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getOpportunity, { params: useRouteId() });
  const { data } = query;
  return (
    <Screen
      title={data?.title ?? t(words.opportunities)}
      header="bare"
      actions={
        data &&
        (data.viewerIsAdmin ? (
          <AdminMenu opportunity={data} />
        ) : (
          <>
            <SaveOpportunityButton opportunity={data} />
            <SafetyMenu title={data.title} report={{ kind: 'opportunity', id: data.id }} />
          </>
        ))
      }
    >
      <Loaded query={query}>
        {(opportunity) => (
          <>
            <Details opportunity={opportunity} />
            <PinnedBar>
              {opportunity.viewerIsAdmin ? (
                <AdminBar opportunity={opportunity} />
              ) : (
                <ApplyBar opportunity={opportunity} />
              )}
            </PinnedBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Details({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { title, status, organisation, project, tradeId, city, deadline, description, requirements } = opportunity;
  const { source, replyBy, answerRate, publicUrl } = opportunity;
  const { kind, pay, dates, fee, standing } = useWording(opportunity);
  return (
    <Body>
      <Column gap={4}>
        <Headline eyebrow={kind} title={title} />
        {/* The organisation of an archived opportunity may be gone, and its page with it. */}
        {status === 'archived' || !organisation ? (
          <Text tone="muted">{employerOf(opportunity)}</Text>
        ) : (
          <OrganisationRow organisation={organisation} />
        )}
        <AnswerRate percent={answerRate} />
      </Column>
      <Column gap={12}>
        {tradeId !== null && <Fact icon={mdiToolboxOutline} text={format.trade(tradeId)} />}
        <Fact icon={mdiCashMultiple} text={pay} detail={fee} />
        {dates !== '' && <Fact icon={mdiCalendarBlankOutline} text={dates} />}
        <Fact icon={mdiMapMarkerOutline} text={city.name} />
        <Fact
          icon={mdiClockOutline}
          text={opportunity.acceptsApplications ? t(phrases.open) : standing}
          detail={
            deadline ? t(phrases.deadline, { date: format.date(deadline), city: city.name }) : t(notStated.deadline)
          }
        />
        {replyBy !== null && <Fact icon={mdiReplyOutline} text={t(phrases.replyBy, { date: format.date(replyBy) })} />}
      </Column>
      <Hairline />
      {description !== '' && <Text selectable>{description}</Text>}
      {requirements !== '' && (
        <Section title={t(phrases.requirements)}>
          <Text selectable>{requirements}</Text>
        </Section>
      )}
      {project && (
        <Section title={t(projectPhrases.project)}>
          <ProjectRow project={project} />
        </Section>
      )}
      <Column>
        {source && <SourceRow source={source} />}
        {publicUrl !== null && (
          <ActionRow icon={mdiWeb} label={t(publicPage)} detail={publicUrl} onPress={() => openPage(publicUrl)} />
        )}
      </Column>
    </Body>
  );
}

function SourceRow({ source: { name, url } }: { source: ListingSource }): ReactNode {
  const t = useTranslate();
  return (
    <ActionRow
      icon={name ? mdiRss : mdiFileImportOutline}
      label={name ? t(gatheredFrom, { source: name }) : t(phrases.fromFile)}
      detail={url ? t(phrases.original, { site: hostOf(url) }) : undefined}
      onPress={url ? () => openPage(url) : undefined}
    />
  );
}
