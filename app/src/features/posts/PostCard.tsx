import type { Post } from '@coulisses/contract/posts';
import { mdiDramaMasks } from '@mdi/js';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Gallery } from '@/ui/Gallery';
import { LinkedText } from '@/ui/LinkedText';
import { Column, Row } from '@/ui/layout';
import { openScreen } from '@/ui/moves';
import { BravoButton, BravoTally } from './BravoButton';
import { Byline } from './Byline';
import { PostMenu } from './PostMenu';

const phrases = {
  edited: { en: 'edited', fr: 'modifiée' },
  readMore: { en: 'Read more', fr: 'Lire la suite' },
};

const previewLines = 6;

/** Long enough that the preview hides something at any width. */
const isLong = (text: string): boolean => text.length > 600 || text.split('\n').length > previewLines + 3;

interface Props {
  post: Post;
  /** On its own screen, where it is whole and leads nowhere. */
  alone?: boolean;
  inset?: boolean;
}

export function PostCard({ post, alone, inset }: Props): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { author, text, images, project, createdAt, editedAt } = post;
  const href = alone ? undefined : `/posts/${post.id}`;
  const cut = !alone && isLong(text);
  return (
    <Column role="article" inset={inset} style={{ paddingTop: 4, paddingBottom: 8 }}>
      <Byline
        author={author}
        note={dotted(format.ago(createdAt), editedAt && t(phrases.edited))}
        end={
          <Column style={{ marginRight: -10 }}>
            <PostMenu post={post} alone={alone} />
          </Column>
        }
      />
      <Column gap={10}>
        <LinkedText
          text={text}
          lines={cut ? previewLines : undefined}
          onPress={href ? () => openScreen(href) : undefined}
        />
        {cut && (
          <Row style={{ marginVertical: -10 }}>
            <Button kind="text" label={t(phrases.readMore)} href={href} />
          </Row>
        )}
        <Gallery images={images} />
      </Column>
      <Row spread style={{ marginTop: 6 }}>
        <Row style={{ flexShrink: 1 }}>
          {project && <Chip icon={mdiDramaMasks} label={project.title} href={`/projects/${project.id}`} />}
        </Row>
        {post.viewerIsAuthor ? <BravoTally count={post.bravoCount} href={href} /> : <BravoButton post={post} />}
      </Row>
    </Column>
  );
}
