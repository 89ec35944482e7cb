import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useLanguage } from '../language';

export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  const language = useLanguage();
  useEffect(() => {
    if (!focused) return;
    document.title = title === 'Coulisses' ? title : `${title} · Coulisses`;
    document.documentElement.lang = language;
  }, [focused, title, language]);
}
