import { Stack, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoorReports } from '@/features/door/use-door-reports';
import { ChatProvider } from '@/features/messages/ChatProvider';
import { useSuspension } from '@/features/moderation/use-suspension';
import { Alerts } from '@/features/notifications/Alerts';
import { SocketProvider } from '@/platform/socket/SocketProvider';
import { useIsWide } from '@/ui/theme';
import { NavBar } from './NavBar';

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
  const insets = useSafeAreaInsets();
  const suspended = useSuspension();
  const barBelow = !(useSegments() as string[]).includes('(focus)') && !wide && !suspended;
  return (
    <View style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
      {wide && !suspended && <NavBar rail />}
      <View style={{ flex: 1 }}>
        <SafeAreaInsetsContext value={barBelow ? { ...insets, bottom: 0 } : insets}>
          <Stack screenOptions={{ headerShown: false }} />
        </SafeAreaInsetsContext>
      </View>
      {barBelow && <NavBar />}
    </View>
  );
}
