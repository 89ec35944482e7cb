import { fieldLabels } from '@coulisses/contract/fields';
import { listFollowers, listFollowing, type Source } from '@coulisses/contract/follows';
import { mdiAccountMultipleOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Avatar } from '@/ui/Avatar';
import { ListRow, OrganisationRow, PersonRow } from '@/ui/ListRow';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import type { EmptyProps } from '@/ui/states';

const phrases = {
  followers: { en: 'Followers', fr: 'Abonnés' },
  following: { en: 'Following', fr: 'Abonnements' },
  noFollowers: { en: 'No followers yet', fr: 'Pas encore d’abonnés' },
  noFollowing: { en: 'Following no one yet', fr: 'Pas encore d’abonnements' },
  project: { en: 'Project', fr: 'Projet' },
  find: { en: 'Find people', fr: 'Trouver des personnes' },
};

function useEmpty(title: keyof typeof phrases): EmptyProps {
  const t = useTranslate();
  const own = useRouteId().id === useMe().id;
  const search = { label: t(phrases.find), onPress: () => router.dismissTo('/search') };
  return { icon: mdiAccountMultipleOutline, title: t(phrases[title]), action: own && search };
}

export function FollowersScreen(): ReactNode {
  const pages = usePages(listFollowers, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.followers)}>
      <PagedList
        pages={pages}
        renderItem={(person) => <PersonRow inset person={person} />}
        empty={useEmpty('noFollowers')}
      />
    </Screen>
  );
}

export function FollowingScreen(): ReactNode {
  const pages = usePages(listFollowing, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.following)}>
      <PagedList pages={pages} renderItem={(source) => <SourceRow source={source} />} empty={useEmpty('noFollowing')} />
    </Screen>
  );
}

function SourceRow({ source }: { source: Source }): ReactNode {
  const t = useTranslate();
  if (source.kind === 'person') return <PersonRow inset person={source} />;
  if (source.kind === 'organisation') return <OrganisationRow inset organisation={source} />;
  const { id, title, field, coverId } = source;
  return (
    <ListRow
      inset
      title={title}
      detail={dotted(t(phrases.project), t(fieldLabels[field]))}
      start={<Avatar of={{ id, name: title, logoId: coverId }} />}
      href={`/projects/${id}`}
    />
  );
}
