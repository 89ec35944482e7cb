import { listMyProjects } from '@coulisses/contract/projects';
import type { Period } from '@coulisses/contract/rules/periods';
import { itemsOf, usePages } from '@/platform/api/hooks';
import { useManagedOrganisations } from '@/platform/session/use-me';

export function holdHref(userId: string, period?: Period): string {
  return `/people/${userId}/hold${period ? `?from=${period.from}&to=${period.to}` : ''}`;
}

/** Whether the person runs an organisation or a project, in whose name they could hold dates. */
export function useCanHire(): boolean {
  const runsOrganisation = useManagedOrganisations().length > 0;
  const projects = usePages(listMyProjects, { query: { only: 'run' }, enabled: !runsOrganisation });
  return runsOrganisation || itemsOf(projects.data).length > 0;
}
