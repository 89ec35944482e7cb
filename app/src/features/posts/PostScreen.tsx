import { getPost, listBravos, type Post } from '@coulisses/contract/posts';
import { mdiHandClap } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages, useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { PersonRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Loaded, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { PostCard } from './PostCard';
import { postPhrases } from './wording';

const phrases = {
  givers: { en: 'Who gave a Bravo', fr: 'Qui a dit Bravo' },
  nobody: { en: 'No one yet', fr: 'Personne pour l’instant' },
};

export function PostScreen(): ReactNode {
  const post = useRead(getPost, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(postPhrases.post)}>
      <Loaded query={post}>{(loaded) => <PostPage post={loaded} />}</Loaded>
    </Screen>
  );
}

function PostPage({ post }: { post: Post }): ReactNode {
  const t = useTranslate();
  return (
    <PagedList
      pages={usePages(listBravos, { params: { id: post.id } })}
      header={
        <Column inset gap={8}>
          <PostCard alone post={post} />
          <Hairline />
          <Section title={t(phrases.givers)} />
        </Column>
      }
      renderItem={(person) => <PersonRow inset person={person} />}
      empty={{ icon: mdiHandClap, title: t(phrases.nobody) }}
    />
  );
}
