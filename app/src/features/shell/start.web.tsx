import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx as files } from 'expo-router/_ctx';
import type { ComponentType } from 'react';
import { staged } from '@/platform/native/screen-stage.web';
import { showSplash } from './splash.web';

/** The route files as the router would find them, with each screen staged. */
const routes = Object.assign((path: string) => {
  const route = files(path) as { default: ComponentType };
  return path.endsWith('/_layout.tsx') ? route : { ...route, default: staged(route.default) };
}, files);

// Libraries throw and catch as they load. Inside the script's own run, a stack trace has V8 parse all of it again.
queueMicrotask(() => showSplash().finally(() => registerRootComponent(() => <ExpoRoot context={routes} />)));
