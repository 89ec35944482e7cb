import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslate } from '@/platform/language';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { type Action, Tappable } from './Tappable';
import { Text, type Tone } from './Text';
import { radius, themedStyles, touchTarget, useColors } from './theme';
import { words } from './words';

interface Props extends Action {
  /** A view or a card has one filled button at most. */
  kind?: 'filled' | 'outlined' | 'text';
  icon?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  /** A fuller name for screen readers, which must contain the label. */
  spokenLabel?: string;
}

const tones = { filled: 'onAccent', outlined: 'ink', text: 'accent' } as const;

export function Button({
  label,
  kind = 'outlined',
  icon,
  busy,
  disabled,
  fill,
  spokenLabel,
  ...destination
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = tones[kind];
  return (
    <Tappable
      {...destination}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon path={icon} size={18} tone={tone} />
      )}
      <Text kind={kind === 'text' ? 'smallStrong' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  icon: string;
  tone?: Tone;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({ label, icon, tone, badge, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={styles.icon}>
      <Icon path={icon} tone={tone} />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

/** The cross at the end of a row. */
export function RemoveButton({ name, onPress }: { name: string; onPress(): unknown }): ReactNode {
  const label = useTranslate()(words.removeNamed, { name });
  return <IconButton icon={mdiClose} tone="muted" label={label} onPress={onPress} />;
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius,
  },
  filled: { maxWidth: '100%', backgroundColor: colors.accent, paddingHorizontal: 20, paddingVertical: 10 },
  outlined: { maxWidth: '100%', borderWidth: 1, borderColor: colors.muted, paddingHorizontal: 16, paddingVertical: 9 },
  // Wider than its words, without moving them off the margin.
  text: { flexShrink: 1, paddingHorizontal: 10, marginHorizontal: -10 },
  fill: { flex: 1 },
  icon: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 4, right: 2 },
}));
