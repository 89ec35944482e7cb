import type { Palette } from '@coulisses/contract/core/look';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useColors } from './theme';

export type Tone = keyof Palette;

interface Props extends TextProps {
  kind?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ kind = 'body', tone = 'ink', centred, level, style, ...props }: Props): ReactNode {
  const look = { color: useColors()[tone], flexShrink: 1, ...(centred && { textAlign: 'center' as const }) };
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[typography[kind], look, style]}
    />
  );
}
