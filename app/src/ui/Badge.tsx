import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';

/** A count on an icon. The control that carries it says the count in its own name. */
export function Badge({ count, style }: { count: number | undefined; style?: ViewStyle }): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text kind="smallStrong" tone="onAccent" allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { minWidth: 18, alignItems: 'center', paddingHorizontal: 4, borderRadius: 9, backgroundColor: colors.accent },
  count: { fontSize: 11, lineHeight: 18 },
}));
