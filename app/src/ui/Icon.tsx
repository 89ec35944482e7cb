import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from './Text';
import { useColors } from './theme';

export interface IconProps {
  /** From `@mdi/js`. */
  path: string;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ path, size = 24, tone = 'ink', color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={color ?? colors[tone]} />
    </Svg>
  );
}
