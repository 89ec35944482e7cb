import type { ReactNode } from 'react';
import type { IconProps } from './Icon';
import { useColors } from './theme';

const style = { flexShrink: 0 };

/** The browser's own elements, which cost a list much less than react-native-svg's. */
export function Icon({ path, size = 24, tone = 'ink', color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden="true" style={style}>
      <path d={path} fill={color ?? colors[tone]} />
    </svg>
  );
}
