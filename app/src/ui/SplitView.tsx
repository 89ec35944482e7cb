import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

/** A list with the chosen item's detail beside it, for wide windows. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { hairline } = useColors();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <View style={{ width: '40%', minWidth: 300, borderRightWidth: 1, borderColor: hairline }}>{list}</View>
      <View style={{ flex: 1 }}>{detail}</View>
    </View>
  );
}
