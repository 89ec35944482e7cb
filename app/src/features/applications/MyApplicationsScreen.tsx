import { type Application, listMyApplications } from '@coulisses/contract/applications';
import { mdiSendOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { opportunityPhrases } from '@/features/opportunities/wording';
import { usePages } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { ApplicationStatus } from './ApplicationStatus';
import { applicationPhrases } from './wording';

const phrases = {
  none: { en: 'You have not applied yet', fr: 'Vous n’avez pas encore postulé' },
  browse: { en: 'Browse opportunities', fr: 'Parcourir les offres' },
  removed: { en: 'Opportunity removed', fr: 'Offre retirée' },
};

export function MyApplicationsScreen(): ReactNode {
  const t = useTranslate();
  const browse = { label: t(phrases.browse), onPress: () => router.dismissTo('/opportunities') };
  return (
    <Screen title={t(opportunityPhrases.myApplications)}>
      <PagedList
        pages={usePages(listMyApplications)}
        renderItem={(application) => <ApplicationRow application={application} />}
        empty={{ icon: mdiSendOutline, title: t(phrases.none), action: browse }}
      />
    </Screen>
  );
}

function ApplicationRow({
  application: { id, opportunity, status, createdAt, answer, overdue, offerId },
}: {
  application: Application;
}): ReactNode {
  const t = useTranslate();
  const sentOn = t(applicationPhrases.sentOn, { date: useFormat().day(createdAt) });
  return (
    <Tappable href={`/applications/${id}`} style={{ gap: 2, paddingVertical: 14, paddingHorizontal: margin }}>
      <Text kind="name">{opportunity.title}</Text>
      <Text tone="muted">{dotted(opportunity.organisation?.name, opportunity.city.name)}</Text>
      {answer !== '' && (
        <Text kind="small" numberOfLines={2}>
          {answer}
        </Text>
      )}
      <Row spread wrap style={{ marginTop: 4 }}>
        <Text kind="small" tone="muted">
          {dotted(sentOn, opportunity.status === 'archived' && t(phrases.removed))}
        </Text>
        <ApplicationStatus status={status} overdue={overdue} offerId={offerId} />
      </Row>
    </Tappable>
  );
}
