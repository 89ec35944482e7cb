import { listOpportunities } from '@coulisses/contract/opportunities';
import type { Project } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { PagedSection } from '@/ui/PagedSection';
import { words } from '@/ui/words';
import { OpportunityRow } from './OpportunityRow';

const phrases = {
  title: { en: 'Open opportunities', fr: 'Offres en cours' },
  none: { en: 'None at the moment.', fr: 'Aucune pour le moment.' },
  recruit: { en: 'Recruit', fr: 'Recruter' },
};

export function OpenOpportunities({ orgId, admin }: { orgId: string; admin: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      title={t(phrases.title)}
      action={admin && { label: t(words.manage), href: `/organisations/${orgId}/opportunities` }}
      pages={usePages(listOpportunities, { query: { orgId } })}
      empty={t(phrases.none)}
      renderItem={(opportunity) => <OpportunityRow opportunity={opportunity} />}
    />
  );
}

export function ProjectOpportunities({ project: { id, owner, viewerRuns } }: { project: Project }): ReactNode {
  const t = useTranslate();
  const publisher = owner.type === 'org' ? `&orgId=${owner.organisation.id}` : '';
  return (
    <PagedSection
      title={t(phrases.title)}
      action={viewerRuns && { label: t(phrases.recruit), href: `/opportunities/new?projectId=${id}${publisher}` }}
      pages={usePages(listOpportunities, { query: { projectId: id } })}
      empty={viewerRuns && t(phrases.none)}
      renderItem={(opportunity) => <OpportunityRow opportunity={opportunity} />}
    />
  );
}
