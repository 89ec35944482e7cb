import { deletePost, type Post } from '@coulisses/contract/posts';
import { mdiHandClap, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useTranslate } from '@/platform/language';
import { goBack } from '@/ui/moves';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { postPhrases } from './wording';

const phrases = {
  open: { en: 'See the post and its Bravos', fr: 'Voir la publication et ses Bravos' },
  delete: { en: 'Delete this post?', fr: 'Supprimer cette publication ?' },
};

/** `alone` is on the post's own screen. */
export function PostMenu({ post: { id, author, viewerIsAuthor }, alone }: { post: Post; alone?: boolean }): ReactNode {
  const t = useTranslate();
  const remove = useAction(deletePost, alone ? goBack : undefined);
  const question = { title: t(phrases.delete), text: t(words.irreversible), action: t(words.delete) };
  return (
    <SafetyMenu
      report={!viewerIsAuthor && { kind: 'post', id }}
      person={!viewerIsAuthor && author.kind === 'person' && author}
      onBlocked={alone ? goBack : undefined}
      title={t(postPhrases.post)}
      items={[
        !alone && { icon: mdiHandClap, label: t(phrases.open), href: `/posts/${id}` },
        viewerIsAuthor && { icon: mdiPencilOutline, label: t(words.edit), href: `/posts/${id}/edit` },
        viewerIsAuthor && {
          icon: mdiTrashCanOutline,
          label: t(words.delete),
          destroys: true,
          onPress: () => remove.run({ params: { id } }, question),
        },
      ]}
    />
  );
}
