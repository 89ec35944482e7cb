import { getOpportunity, type Opportunity } from '@coulisses/contract/opportunities';
import {
  mdiCalendarBlankOutline,
  mdiCashMultiple,
  mdiClockOutline,
  mdiMapMarkerOutline,
  mdiToolboxOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { projectPhrases } from '@/features/projects/wording';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { OrganisationRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { Body, Loaded, PinnedBar, Screen } from '@/ui/Screen';
import { Fact, Headline, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { AdminBar, AdminMenu } from './AdminActions';
import { ApplyBar } from './ApplyBar';
import { opportunityPhrases, useWording } from './wording';

const deadlineDetail = {
  en: 'Deadline: {date} at midnight, {city} time',
  fr: 'Date limite : {date} à minuit, heure locale ({city})',
};

export function OpportunityScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getOpportunity, { params: useRouteId() });
  const { data } = query;
  return (
    <Screen
      title={data?.title ?? t(words.opportunities)}
      header="bare"
      actions={data?.viewerIsAdmin && <AdminMenu opportunity={data} />}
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
  const { kind, pay, dates, fee, standing } = useWording(opportunity);
  return (
    <Body>
      <Column gap={4}>
        <Headline eyebrow={kind} title={title} />
        {/* The organisation of an archived opportunity may be gone, and its page with it. */}
        {status === 'archived' ? (
          <Text tone="muted">{organisation.name}</Text>
        ) : (
          <OrganisationRow organisation={organisation} />
        )}
      </Column>
      <Column gap={12}>
        <Fact icon={mdiToolboxOutline} text={format.trade(tradeId)} />
        <Fact icon={mdiCashMultiple} text={pay} detail={fee} />
        {dates !== '' && <Fact icon={mdiCalendarBlankOutline} text={dates} />}
        <Fact icon={mdiMapMarkerOutline} text={city.name} />
        <Fact
          icon={mdiClockOutline}
          text={opportunity.acceptsApplications ? t(opportunityPhrases.open) : standing}
          detail={t(deadlineDetail, { date: format.date(deadline), city: city.name })}
        />
      </Column>
      <Hairline />
      <Text selectable>{description}</Text>
      {requirements !== '' && (
        <Section title={t(opportunityPhrases.requirements)}>
          <Text selectable>{requirements}</Text>
        </Section>
      )}
      {project && (
        <Section title={t(projectPhrases.project)}>
          <ProjectRow project={project} />
        </Section>
      )}
    </Body>
  );
}
