import { type ReactNode, useMemo } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { follow } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { splitOnLinks } from './links';

interface Props {
  text: string;
  /** Cuts it short. Otherwise it is whole, and can be selected. */
  lines?: number;
  onPress?(): void;
}

export function PostText({ text, lines, onPress }: Props): ReactNode {
  const stretches = useMemo(() => splitOnLinks(text), [text]);
  return (
    <Text numberOfLines={lines} selectable={!onPress} onPress={onPress} suppressHighlighting>
      {stretches.map(({ text, href, at }) => (href ? <Link key={at} text={text} href={href} /> : text))}
    </Text>
  );
}

function Link({ text, href }: { text: string; href: string }): ReactNode {
  function open(event: GestureResponderEvent): void {
    event.preventDefault();
    follow({ href });
  }
  return (
    <Text role="link" {...{ href }} tone="accent" onPress={open} style={{ textDecorationLine: 'underline' }}>
      {text}
    </Text>
  );
}
