import { listMyProjects } from '@coulisses/contract/projects';
import type { ProjectSummary } from '@coulisses/contract/summaries';
import { mdiDramaMasks } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import type { FieldProps } from '@/ui/form/Field';
import { PickerField } from '@/ui/form/PickerField';
import { PagedList } from '@/ui/PagedList';
import { Sheet } from '@/ui/Sheet';
import { ProjectRow } from './ProjectRow';
import { ownerName, projectPhrases } from './wording';

const phrases = {
  none: { en: 'No project yet', fr: 'Aucun projet pour l’instant' },
  advice: {
    en: 'Create one from your profile, or add your credit on a project’s page.',
    fr: 'Créez-en un depuis votre profil, ou ajoutez votre crédit sur la page d’un projet.',
  },
};

interface Choice {
  /** Offers only the projects that the person runs, and not all those whose team they are in. */
  onlyRun?: boolean;
}

interface Props<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'>, Choice {
  /** The project that the form opens with. */
  linked?: ProjectSummary | null;
}

/** An optional link to a project. */
export function ProjectField<Values extends FieldValues>({ linked, onlyRun, ...field }: Props<Values>): ReactNode {
  const t = useTranslate();
  const [picked, setPicked] = useState<ProjectSummary>();
  return (
    <PickerField
      {...field}
      optional
      label={t(projectPhrases.project)}
      describe={() => (picked ?? linked)?.title}
      picker={({ title, onPick, onClose }) => (
        <Sheet tall title={title} onClose={onClose}>
          <MyProjects
            onlyRun={onlyRun}
            onPick={(project) => {
              setPicked(project);
              onPick(project.id);
            }}
          />
        </Sheet>
      )}
    />
  );
}

function MyProjects({ onlyRun, onPick }: Choice & { onPick(project: ProjectSummary): void }): ReactNode {
  const t = useTranslate();
  return (
    <PagedList
      pages={usePages(listMyProjects, { query: { only: onlyRun ? 'run' : undefined } })}
      empty={{ icon: mdiDramaMasks, title: t(phrases.none), text: t(phrases.advice) }}
      renderItem={(project) => (
        <ProjectRow inset project={project} byline={ownerName(project)} onPress={() => onPick(project)} />
      )}
    />
  );
}
