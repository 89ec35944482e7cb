import { deleteWork, getProfile, getWork, type Work } from '@coulisses/contract/profiles';
import { mdiOpenInNew, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { projectPhrases } from '@/features/projects/wording';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useRead } from '@/platform/api/hooks';
import { dotted, hostOf } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { Gallery } from '@/ui/Gallery';
import { PersonRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Headline } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { sectionTitles } from './wording';

const phrases = {
  open: { en: 'Open on {host}', fr: 'Ouvrir sur {host}' },
  delete: { en: 'Delete this work?', fr: 'Supprimer cette réalisation ?' },
};

export function WorkScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const work = useRead(getWork, { params });
  const remove = useAction(deleteWork, goBack);
  const title = work.data?.title ?? t(sectionTitles.works);
  const question = { title: t(phrases.delete), text: t(words.irreversible), action: t(words.delete) };
  const items = [
    { icon: mdiPencilOutline, label: t(words.edit), href: `/works/${params.id}/edit` },
    {
      icon: mdiTrashCanOutline,
      label: t(words.delete),
      destroys: true,
      onPress: () => remove.run({ params }, question),
    },
  ];
  const authorId = work.data?.userId;
  const own = authorId === useMe().id;
  const menu = authorId && (
    <SafetyMenu title={title} items={own ? items : []} report={!own && { kind: 'profile', id: authorId }} />
  );
  return (
    <Screen title={title} header="bare" actions={menu}>
      <Loaded query={work}>{(loaded) => <WorkPage work={loaded} />}</Loaded>
    </Screen>
  );
}

function WorkPage({
  work: { userId, title, year, role, description, link, images, project },
}: {
  work: Work;
}): ReactNode {
  const t = useTranslate();
  const author = useRead(getProfile, { params: { id: userId } }).data;
  return (
    <Body>
      <Headline eyebrow={dotted(String(year), role)} title={title} />
      <Gallery images={images} />
      {description !== '' && <Text>{description}</Text>}
      {link && <Button kind="filled" icon={mdiOpenInNew} label={t(phrases.open, { host: hostOf(link) })} href={link} />}
      <Column>
        {author && <PersonRow person={author} />}
        {project && <ProjectRow project={project} byline={t(projectPhrases.project)} />}
      </Column>
    </Body>
  );
}
