import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { margin, themedStyles, touchTarget } from './theme';

interface Look {
  label: string;
  selected?: boolean;
  icon?: string;
  endIcon?: string;
}

/** A pill that only says something. */
function Tag({ label, selected, icon, endIcon }: Look): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'background' : 'ink';
  return (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon path={icon} size={16} tone={tone} />}
      <Text kind="small" tone={tone}>
        {label}
      </Text>
      {endIcon && <Icon path={endIcon} size={16} tone={tone} />}
    </View>
  );
}

export function Tags({ labels }: { labels: string[] }): ReactNode {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 6 }}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

export function Chip({ label, selected, icon, endIcon, ...props }: Look & ComponentProps<typeof Tappable>): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={useStyles().target}>
      <Tag label={label} selected={selected} icon={icon} endIcon={endIcon} />
    </Tappable>
  );
}

/** One line of chips, which scrolls sideways under the page's margins. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: margin },
}));
