import { mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { useFollow } from './use-follow';

const phrases = {
  follow: { en: 'Follow', fr: 'Suivre' },
  following: { en: 'Following', fr: 'Suivi' },
};

interface Props {
  /** A person, an organisation or a project. */
  id: string;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  /** In a list of people whom the viewer is known not to follow: tells the buttons apart, and spares a request each. */
  suggestedName?: string;
}

export function FollowButton({ id, fill, suggestedName }: Props): ReactNode {
  const t = useTranslate();
  const { on, toggle, state } = useFollow(id, { enabled: !suggestedName });
  const label = t(on ? phrases.following : phrases.follow);
  return (
    <Button
      kind={on || suggestedName ? 'outlined' : 'filled'}
      icon={on ? mdiCheck : undefined}
      label={label}
      spokenLabel={suggestedName && `${label}, ${suggestedName}`}
      disabled={!state && !suggestedName}
      fill={fill}
      onPress={toggle}
    />
  );
}
