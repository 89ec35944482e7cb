import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingMove } from '@/ui/moves';
import { Skeleton } from '@/ui/states';
import { useColors } from '@/ui/theme';

/** Stands where a screen is about to be. */
export function Opening(): ReactNode {
  const { background } = useColors();
  if (usePendingMove() !== 'screen') return null;
  return (
    <View style={[StyleSheet.absoluteFill, { paddingTop: 56, backgroundColor: background }]}>
      <Skeleton />
    </View>
  );
}
