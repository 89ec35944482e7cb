import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { margin, useColors } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  /** Keeps the page's side margins. */
  inset?: boolean;
}

export function Column({ gap, fill, inset, style, ...props }: BoxProps): ReactNode {
  return <View {...props} style={[gap !== undefined && { gap }, fill && styles.fill, inset && styles.inset, style]} />;
}

export function Row({
  gap = 8,
  wrap,
  spread,
  style,
  ...props
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column {...props} style={[styles.row, { columnGap: gap }, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

/** Shares the width equally between its children, and stacks them when large text leaves no room. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 20 }}>
      {Children.map(children, (child) => child && <View style={{ flex: 1, minWidth: 130 }}>{child}</View>)}
    </View>
  );
}

export function Hairline({ inset }: { inset?: boolean }): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().hairline, marginHorizontal: inset ? margin : 0 }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inset: { paddingHorizontal: margin },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
