import { type ReactNode, useMemo } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { splitOnLinks } from './links';
import { follow } from './Tappable';
import { Text, type Tone } from './Text';

interface Props {
  text: string;
  /** Cuts it short. Otherwise it is whole, and can be selected. */
  lines?: number;
  /** Of the text and its links alike, for a ground on which the accent cannot be read. */
  tone?: Tone;
  onPress?(): void;
}

/** What someone wrote, with its web addresses tappable. */
export function LinkedText({ text, lines, tone, onPress }: Props): ReactNode {
  const stretches = useMemo(() => splitOnLinks(text), [text]);
  return (
    <Text tone={tone} numberOfLines={lines} selectable={!onPress} onPress={onPress} suppressHighlighting>
      {stretches.map(({ text, href, at }) => (href ? <Link key={at} text={text} href={href} tone={tone} /> : text))}
    </Text>
  );
}

function Link({ text, href, tone = 'accent' }: { text: string; href: string; tone?: Tone }): ReactNode {
  function open(event: GestureResponderEvent): void {
    event.preventDefault();
    follow({ href });
  }
  return (
    <Text role="link" {...{ href }} tone={tone} onPress={open} style={{ textDecorationLine: 'underline' }}>
      {text}
    </Text>
  );
}
