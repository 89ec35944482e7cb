import { listEvents } from '@coulisses/contract/events';
import type { Project } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { PagedSection } from '@/ui/PagedSection';
import { words } from '@/ui/words';
import { EventRow } from './EventCard';
import { eventPhrases } from './wording';

const phrases = {
  none: { en: 'No date to come.', fr: 'Aucune date à venir.' },
};

export function OrganisationEvents({ orgId, admin }: { orgId: string; admin: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      title={t(eventPhrases.events)}
      action={admin && { label: t(words.manage), href: `/organisations/${orgId}/events` }}
      pages={usePages(listEvents, { query: { orgId } })}
      empty={admin && t(phrases.none)}
      renderItem={(event) => <EventRow withCity event={event} />}
    />
  );
}

export function ProjectEvents({ project: { id, owner, viewerRuns } }: { project: Project }): ReactNode {
  const t = useTranslate();
  const canAdd = useManagedOrganisations().length > 0 && viewerRuns;
  const organiser = owner.type === 'org' ? `&orgId=${owner.organisation.id}` : '';
  return (
    <PagedSection
      title={t(eventPhrases.events)}
      action={canAdd && { label: t(words.add), href: `/events/new?projectId=${id}${organiser}` }}
      pages={usePages(listEvents, { query: { projectId: id } })}
      empty={canAdd && t(phrases.none)}
      renderItem={(event) => <EventRow withCity event={event} />}
    />
  );
}
