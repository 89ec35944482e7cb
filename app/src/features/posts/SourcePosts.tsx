import { listPosts } from '@coulisses/contract/posts';
import { mdiTextBoxOutline } from '@mdi/js';
import { Fragment, type ReactNode } from 'react';
import { itemsOf, usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { hasContent, Placeholder } from '@/ui/states';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { PostCard } from './PostCard';

const phrases = {
  posts: { en: 'Posts', fr: 'Publications' },
  none: { en: 'Nothing posted yet', fr: 'Rien de publié pour l’instant' },
  all: { en: 'See all posts', fr: 'Voir toutes les publications' },
};

const previewCount = 2;

interface Props {
  /** A person, an organisation or a project. */
  sourceId: string;
  /** Offers to write one, with these choices made. Without it, an empty section is left out. */
  compose?: { orgId?: string; projectId?: string } | false;
}

/** The latest posts on a page. The rest have a screen of their own, whose list keeps few of them mounted. */
export function PostsSection({ sourceId, compose }: Props): ReactNode {
  const t = useTranslate();
  const pages = usePages(listPosts, { query: { sourceId } });
  const posts = hasContent(pages) ? itemsOf(pages.data) : [];
  if (posts.length === 0 && !compose && !pages.error) return null;
  const choices = Object.entries(compose || {}).flatMap(([name, id]) => (id ? `${name}=${id}` : []));
  return (
    <Section
      title={t(phrases.posts)}
      action={compose && { label: t(words.add), href: `/posts/new?${choices.join('&')}` }}
    >
      {!hasContent(pages) && <Placeholder query={pages} />}
      {hasContent(pages) && posts.length === 0 && <Text tone="muted">{t(phrases.none)}</Text>}
      <Column>
        {posts.slice(0, previewCount).map((post) => (
          <Fragment key={post.id}>
            <Hairline />
            <PostCard post={post} />
          </Fragment>
        ))}
      </Column>
      {posts.length > previewCount && <Button label={t(phrases.all)} href={`/posts/from/${sourceId}`} />}
    </Section>
  );
}

export function SourcePostsScreen(): ReactNode {
  const t = useTranslate();
  const pages = usePages(listPosts, { query: { sourceId: useRouteId().id } });
  return (
    <Screen title={t(phrases.posts)}>
      <PagedList
        pages={pages}
        renderItem={(post) => <PostCard inset post={post} />}
        empty={{ icon: mdiTextBoxOutline, title: t(phrases.none) }}
      />
    </Screen>
  );
}
