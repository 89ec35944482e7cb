import type { Phrase } from '@coulisses/contract/core/language';
import type { Profile } from '@coulisses/contract/profiles';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';

export interface SectionProps {
  profile: Profile;
  own: boolean;
}

interface Props extends PropsWithChildren {
  title: Phrase;
  own: boolean;
  empty: boolean;
  /** Tells the owner what an empty section is for. */
  prompt: Phrase;
  editor: string;
  /** The editor adds one more entry, instead of changing the whole section. */
  adds?: boolean;
}

/** Others see a section only when it has something in it. */
export function ProfileSection({ title, own, empty, prompt, editor, adds, children }: Props): ReactNode {
  const t = useTranslate();
  if (empty && !own) return null;
  return (
    <Section title={t(title)} action={own && { label: t(adds || empty ? words.add : words.edit), href: editor }}>
      {empty ? <Text tone="muted">{t(prompt)}</Text> : children}
    </Section>
  );
}
