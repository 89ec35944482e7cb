import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

/** Keeps each tab's state. The bar itself is drawn above the stack, so that it stays while screens are pushed. */
export function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={() => null} backBehavior="history" screenOptions={{ headerShown: false }}>
      {['index', 'opportunities', 'search', 'messages', 'profile'].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
