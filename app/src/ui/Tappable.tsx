import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { openPage } from '@/platform/native/browser';
import { openScreen } from './moves';

/** Where a tap leads: a screen or an outside page, or else a function. */
export interface Destination {
  href?: string;
  onPress?(): unknown;
}

export interface Action extends Destination {
  label: string;
}

interface Props extends Destination, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
}

export function follow({ href, onPress }: Destination): void {
  if (onPress) onPress();
  else if (href?.startsWith('/')) openScreen(href);
  else if (href) void openPage(href);
}

/** Whatever can be tapped. With `href` it is a real link on the web, which can open in a new tab. */
export function Tappable({ href, onPress, style, disabled, ...props }: Props): ReactNode {
  function press(event: GestureResponderEvent): void {
    const { metaKey, ctrlKey, shiftKey } = event as unknown as MouseEvent;
    if (href && (metaKey || ctrlKey || shiftKey)) return;
    if (href) event.preventDefault();
    follow({ href, onPress });
  }
  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...(href && !disabled && { href })}
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
