import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { fonts } from '@/platform/native/fonts';

/** A count on an icon. The control that carries it says the count in its own name. */
export function Badge({ count, style }: { count: number | undefined; style?: TextStyle }): ReactNode {
  if (!count) return null;
  return (
    <PaperBadge aria-hidden size={18} style={[fonts.semibold, { fontSize: 11 }, style]}>
      {count > 99 ? '99+' : count}
    </PaperBadge>
  );
}
