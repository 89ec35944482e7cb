import { Stack, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoorReports } from '@/features/door/use-door-reports';
import { ChatProvider } from '@/features/messages/ChatProvider';
import { useSuspension } from '@/features/moderation/use-suspension';
import { Alerts } from '@/features/notifications/Alerts';
import { SocketProvider } from '@/platform/socket/SocketProvider';
import { AboveHomeBar } from '@/ui/bottom-inset';
import { useColors, useIsWide } from '@/ui/theme';
import { Changeover } from './Changeover';
import { NavBar } from './NavBar';
import { useCurrentTab } from './use-current-tab';

export function MemberLayout(): ReactNode {
  useDoorReports();
  return (
    <SocketProvider>
      <ChatProvider>
        <Alerts />
        <Frame />
      </ChatProvider>
    </SocketProvider>
  );
}

/** The tab bar stays under every screen, except those in `(focus)`, which pin a bar of their own there. */
function Frame(): ReactNode {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { background } = useColors();
  const tab = useCurrentTab();
  const suspended = useSuspension();
  const focus = (useSegments() as string[]).includes('(focus)');
  const barBelow = !focus && !wide && !suspended;
  return (
    <View style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
      {wide && !suspended && <NavBar current={tab} rail />}
      <View style={{ flex: 1, paddingBottom: focus || barBelow ? 0 : bottom, backgroundColor: background }}>
        <AboveHomeBar value={!focus}>
          <Stack screenOptions={{ headerShown: false }} />
        </AboveHomeBar>
        {!wide && <Changeover />}
      </View>
      {barBelow && <NavBar current={tab} />}
    </View>
  );
}
