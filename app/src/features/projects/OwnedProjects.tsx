import { listProjects } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { PagedSection } from '@/ui/PagedSection';
import { words } from '@/ui/words';
import { ProjectRow } from './ProjectRow';
import { projectPhrases } from './wording';

const prompt = {
  en: 'Give a film, a show or a book its own page, and credit its team.',
  fr: 'Donnez sa page à un film, un spectacle ou un livre, et créditez son équipe.',
};

/** The projects of a person or an organisation, on their page. */
export function OwnedProjects({ ownerId, runs }: { ownerId: string; runs: boolean }): ReactNode {
  const t = useTranslate();
  const editor = ownerId === useMe().id ? '/projects/new' : `/projects/new?orgId=${ownerId}`;
  return (
    <PagedSection
      title={t(projectPhrases.projects)}
      action={runs && { label: t(words.add), href: editor }}
      pages={usePages(listProjects, { query: { ownerId } })}
      empty={runs && t(prompt)}
      renderItem={(project) => <ProjectRow project={project} />}
    />
  );
}
