import { listManagedOpportunities } from '@coulisses/contract/opportunities';
import { mdiBriefcaseOutline, mdiFileImportOutline, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { IconButton } from '@/ui/Button';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Status } from '@/ui/Status';
import { OpportunityRow } from './OpportunityRow';
import { opportunityPhrases } from './wording';

const phrases = {
  ...opportunityPhrases,
  title: { en: 'Manage opportunities', fr: 'Gérer les offres' },
  import: { en: 'Import opportunities', fr: 'Importer des offres' },
  none: { en: 'No opportunities yet', fr: 'Aucune offre pour l’instant' },
};

export function ManageOpportunitiesScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const pages = usePages(listManagedOpportunities, { params });
  const create = { label: t(phrases.create), href: `/opportunities/new?orgId=${params.id}` };
  return (
    <Screen
      title={t(phrases.title)}
      actions={
        <>
          <IconButton
            icon={mdiFileImportOutline}
            label={t(phrases.import)}
            href={`/organisations/${params.id}/import`}
          />
          <IconButton icon={mdiPlus} {...create} />
        </>
      }
    >
      <PagedList
        pages={pages}
        empty={{ icon: mdiBriefcaseOutline, title: t(phrases.none), action: create }}
        renderItem={({ applicantCount: count, ...opportunity }) => (
          <OpportunityRow
            inset
            opportunity={opportunity}
            aside={
              opportunity.status !== 'draft' && (
                <Status label={t(phrases.applicants, { count })} tone={count > 0 ? 'ink' : 'muted'} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
