import { mdiClose, mdiMagnify } from '@mdi/js';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { margin, radius, themedStyles, touchTarget, typography, useColors } from './theme';
import { words } from './words';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { muted } = useColors();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && { paddingRight: touchTarget }]}
      />
      <View style={styles.start}>
        <Icon path={mdiMagnify} size={22} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.end}>
          <IconButton icon={mdiClose} tone="muted" label={t(words.clear)} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { justifyContent: 'center', marginHorizontal: margin },
  input: {
    ...typography.body,
    fontSize: 16,
    minHeight: touchTarget,
    paddingLeft: touchTarget,
    color: colors.ink,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  start: { position: 'absolute', left: 12, pointerEvents: 'none' },
  end: { position: 'absolute', right: 0 },
}));
