import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingMove } from '@/ui/moves';
import { Skeleton } from '@/ui/states';
import { useColors } from '@/ui/theme';

/** Stands where a screen is about to be, or fades the one that is being left. */
export function Changeover(): ReactNode {
  const { background } = useColors();
  const move = usePendingMove();
  if (move === 'back') {
    return <View aria-busy style={[StyleSheet.absoluteFill, { opacity: 0.7, backgroundColor: background }]} />;
  }
  if (move !== 'screen') return null;
  return (
    <View style={[StyleSheet.absoluteFill, { paddingTop: 56, backgroundColor: background }]}>
      <Skeleton />
    </View>
  );
}
