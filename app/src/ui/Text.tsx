import type { Palette } from '@coulisses/contract/core/look';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, typography } from './theme';

export type Tone = keyof Palette;

interface Props extends TextProps {
  kind?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ kind = 'body', tone = 'ink', centred, level, style, ...props }: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles[kind], styles.text, tones[tone], centred && styles.centred, style]}
    />
  );
}

// On the web a sheet is compiled once, and a style written in place at every render.
const styles = StyleSheet.create({ ...typography, text: { flexShrink: 1 }, centred: { textAlign: 'center' } });

const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
