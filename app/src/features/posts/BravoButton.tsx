import type { Post } from '@coulisses/contract/posts';
import { mdiHandClap } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles, touchTarget } from '@/ui/theme';
import { useBravo } from './use-bravo';

const phrases = {
  bravo: { en: '{count, plural, =0 {Bravo} other {Bravo · #}}', fr: '{count, plural, =0 {Bravo} other {Bravo · #}}' },
  received: {
    en: '{count, plural, =0 {No Bravo yet} one {# Bravo} other {# Bravos}}',
    fr: '{count, plural, =0 {Pas encore de Bravo} one {# Bravo} other {# Bravos}}',
  },
};

export function BravoButton({ post }: { post: Post }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { on, count, toggle } = useBravo(post);
  const tone = on ? 'accent' : 'muted';
  return (
    <Tappable {...{ 'aria-pressed': on }} accessibilityState={{ selected: on }} onPress={toggle} style={styles.target}>
      <Row gap={6} style={[styles.pill, on && styles.given]}>
        <Icon path={mdiHandClap} size={22} tone={tone} />
        <Text kind="strong" tone={tone}>
          {t(phrases.bravo, { count })}
        </Text>
      </Row>
    </Tappable>
  );
}

/** What an author sees in the button's place. With `href`, it leads to who gave them. */
export function BravoTally({ count, href }: { count: number; href?: string }): ReactNode {
  const styles = useStyles();
  const tally = (
    <Row gap={6} style={styles.target}>
      <Icon path={mdiHandClap} size={18} tone="muted" />
      <Text kind="small" tone="muted">
        {useTranslate()(phrases.received, { count })}
      </Text>
    </Row>
  );
  return href ? <Tappable href={href}>{tally}</Tappable> : tally;
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: touchTarget, justifyContent: 'center' },
  pill: { minHeight: 36, paddingHorizontal: 12, borderRadius: 18 },
  given: { backgroundColor: `${colors.accent}14` },
}));
