import { getMe, type Me } from '@coulisses/contract/account';
import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useSession } from '@/platform/session/session';
import { MeContext } from '@/platform/session/use-me';
import { Screen } from '@/ui/Screen';
import { Placeholder } from '@/ui/states';
import { hideSplash } from './splash';
import { useReturnToLink } from './use-return-to-link';

const homes = { visitor: 'welcome', newcomer: 'onboarding', member: '(member)' };

function standingOf(me: Me | undefined): keyof typeof homes {
  if (!me) return 'visitor';
  return me.profile ? 'member' : 'newcomer';
}

/** Which screens exist depends on whether someone is signed in and has completed their profile. */
export function Navigator(): ReactNode {
  const session = useSession();
  const me = useRead(getMe, { enabled: session !== undefined });
  const restoring = useIsRestoring() && session !== undefined;
  useLayoutEffect(() => {
    if (!restoring) hideSplash();
  }, [restoring]);
  if (restoring) return null;
  if (session && !me.data) {
    return (
      <Screen title="Coulisses" header="none">
        <Placeholder query={me} />
      </Screen>
    );
  }
  return <Routes me={me.data} />;
}

function Routes({ me }: { me: Me | undefined }): ReactNode {
  const standing = standingOf(me);
  const home = homes[standing];
  useReturnToLink(standing === 'member');
  return (
    <MeContext value={me}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={standing === 'member'} redirectTo={home}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={standing === 'newcomer'} redirectTo={home}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={standing === 'visitor'} redirectTo={home}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in/index" />
        </Stack.Protected>
      </Stack>
    </MeContext>
  );
}
