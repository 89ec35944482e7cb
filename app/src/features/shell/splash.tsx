import { SplashScreen } from 'expo-router';

// The router would hide it on the first frame, which is blank.
void SplashScreen.preventAutoHideAsync();

export function hideSplash(): void {
  SplashScreen.hide();
}
