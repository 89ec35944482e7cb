import { fieldLabels } from '@coulisses/contract/fields';
import { deleteProject, getProject, type Project } from '@coulisses/contract/projects';
import { mdiCalendarBlankOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { ProjectEvents } from '@/features/events/sections';
import { FollowButton } from '@/features/follows/FollowButton';
import { FollowCounts } from '@/features/follows/FollowCounts';
import { ProjectOpportunities } from '@/features/opportunities/OpenOpportunities';
import { PostsSection } from '@/features/posts/SourcePosts';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Gallery } from '@/ui/Gallery';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Fact, Headline } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { ProjectTeam } from './ProjectTeam';
import { projectPhrases, statusLabels } from './wording';

const phrases = {
  delete: { en: 'Delete this project?', fr: 'Supprimer ce projet ?' },
  creditsStay: {
    en: 'Its team keep their credits as plain text, no longer confirmed. This cannot be undone.',
    fr: 'L’équipe garde ses crédits en simple texte, sans confirmation. Cette action est définitive.',
  },
};

export function ProjectScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getProject, { params: useRouteId() });
  return (
    <Screen
      title={query.data?.title ?? t(projectPhrases.project)}
      header="bare"
      actions={query.data && <ProjectMenu project={query.data} />}
    >
      <Loaded query={query}>{(project) => <ProjectPage project={project} />}</Loaded>
    </Screen>
  );
}

function ProjectMenu({ project: { id, title, owner, viewerRuns } }: { project: Project }): ReactNode {
  const t = useTranslate();
  const remove = useAction(deleteProject, goBack);
  const question = { title: t(phrases.delete), text: t(phrases.creditsStay), action: t(words.delete) };
  return (
    <SafetyMenu
      report={!viewerRuns && { kind: 'project', id }}
      person={!viewerRuns && owner.type === 'user' && owner.person}
      onBlocked={goBack}
      title={title}
      items={[
        viewerRuns && { icon: mdiPencilOutline, label: t(words.edit), href: `/projects/${id}/edit` },
        viewerRuns && {
          icon: mdiTrashCanOutline,
          label: t(words.delete),
          destroys: true,
          onPress: () => remove.run({ params: { id } }, question),
        },
      ]}
    />
  );
}

function ProjectPage({ project }: { project: Project }): ReactNode {
  const t = useTranslate();
  const { id, viewerRuns, viewerInTeam, title, field, status, owner, summary, cover, gallery, startsOn, endsOn } =
    project;
  const dates = useFormat().dateRange(startsOn, endsOn);
  return (
    <Body>
      {cover && <Gallery images={[cover]} />}
      <Column gap={12}>
        <Column gap={4}>
          <Headline eyebrow={dotted(t(fieldLabels[field]), t(statusLabels[status]))} title={title} />
          <FollowCounts id={id} />
          {owner.type === 'user' ? (
            <PersonRow person={owner.person} />
          ) : (
            <OrganisationRow organisation={owner.organisation} />
          )}
        </Column>
        {dates !== '' && <Fact icon={mdiCalendarBlankOutline} text={dates} />}
        {summary !== '' && <Text selectable>{summary}</Text>}
        {!viewerRuns && (
          <Row>
            <FollowButton fill id={id} />
          </Row>
        )}
      </Column>
      <ProjectEvents project={project} />
      <ProjectOpportunities project={project} />
      <ProjectTeam project={project} />
      <Gallery images={gallery} />
      <PostsSection sourceId={id} compose={viewerInTeam && { projectId: id }} />
    </Body>
  );
}
