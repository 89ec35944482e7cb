import type { Phrase } from '@coulisses/contract/core/language';
import { mdiAccountOutline, mdiBriefcaseOutline, mdiMagnify, mdiMessageOutline, mdiViewDayOutline } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadMessages } from '@/features/messages/hooks';
import { useTranslate } from '@/platform/language';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { openTab, usePendingMove } from '@/ui/moves';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, radius, themedStyles, touchTarget } from '@/ui/theme';
import { words } from '@/ui/words';

interface Tab {
  href: string;
  icon: string;
  label: Phrase;
}

const tabs: Tab[] = [
  { href: '/', icon: mdiViewDayOutline, label: words.feed },
  { href: '/opportunities', icon: mdiBriefcaseOutline, label: words.opportunities },
  { href: '/search', icon: mdiMagnify, label: words.search },
  { href: '/messages', icon: mdiMessageOutline, label: words.messages },
  { href: '/profile', icon: mdiAccountOutline, label: words.profile },
];

const phrases = {
  name: { en: 'Main', fr: 'Principale' },
  unread: { en: '{label}, {count, number} unread', fr: '{label}, {count, plural, one {# non lu} other {# non lus}}' },
};

export function NavBar({ current, rail }: { current: string; rail?: boolean }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { top, bottom, left } = useSafeAreaInsets();
  const pending = usePendingMove();
  const lit = tabs.find(({ href }) => href === pending)?.href ?? current;
  const unread: Record<string, number | undefined> = { '/messages': useUnreadMessages() };
  return (
    <View
      role="navigation"
      aria-label={t(phrases.name)}
      style={
        rail
          ? [styles.rail, { paddingTop: top, width: 220 + left, paddingLeft: 12 + left }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {rail && (
        <Text kind="headline" style={styles.wordmark}>
          Coulisses
        </Text>
      )}
      {tabs.map((tab) => (
        <TabLink key={tab.href} tab={tab} current={tab.href === lit} rail={rail} unread={unread[tab.href]} />
      ))}
    </View>
  );
}

interface TabLinkProps {
  tab: Tab;
  current: boolean;
  rail?: boolean;
  unread?: number;
}

const TabLink = memo(function TabLink({ tab: { href, icon, label }, current, rail, unread }: TabLinkProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const tone = current ? 'accent' : 'muted';
  return (
    <Tappable
      href={href}
      onPress={() => openTab(href)}
      aria-label={unread ? t(phrases.unread, { label: t(label), count: unread }) : t(label)}
      {...(current && { 'aria-current': 'page', accessibilityState: { selected: true } })}
      style={rail ? styles.railLink : styles.barLink}
    >
      <Icon path={icon} tone={tone} />
      <Text
        kind={current ? 'strong' : 'body'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={!rail && styles.barLabel}
      >
        {t(label)}
      </Text>
      {/* After the label, so that the visible text reads in the order of the spoken name. */}
      <Badge count={unread} style={rail ? styles.railBadge : styles.barBadge} />
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.background },
  barLink: { flexGrow: 1, minWidth: 56, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barLabel: { fontSize: 11, lineHeight: 14 },
  rail: {
    gap: 4,
    paddingRight: 12,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  wordmark: { flexShrink: 0, marginHorizontal: 12, marginTop: 24, marginBottom: margin },
  railLink: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 12,
    borderRadius: radius,
  },
  barBadge: { position: 'absolute', top: 2, left: '50%', marginLeft: 2 },
  railBadge: { position: 'absolute', top: 4, left: 26 },
}));
