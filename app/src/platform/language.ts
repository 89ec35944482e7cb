import {
  type Language,
  type Phrase,
  type PhraseValues,
  preferredLanguage,
  translate,
} from '@coulisses/contract/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

export type Translate = (phrase: Phrase, values?: PhraseValues) => string;

/** Each in its own language, so that it can be found from the other. */
export const languageNames: Record<Language, string> = { fr: 'Français', en: 'English' };

const storageKey = 'language';

const useStore = create<{ language: Language }>(() => ({
  language: preferredLanguage(getLocales().map(({ languageTag }) => languageTag)),
}));

const translators: Record<Language, Translate> = {
  en: (phrase, values) => translate(phrase, 'en', values),
  fr: (phrase, values) => translate(phrase, 'fr', values),
};

/** The device's language holds until the person chooses one. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(storageKey);
  if (chosen) useStore.setState({ language: preferredLanguage([chosen]) });
}

export function chooseLanguage(language: Language): Promise<void> {
  useStore.setState({ language });
  return AsyncStorage.setItem(storageKey, language);
}

export function currentLanguage(): Language {
  return useStore.getState().language;
}

export function useLanguage(): Language {
  return useStore(({ language }) => language);
}

export function useTranslate(): Translate {
  return translators[useLanguage()];
}

export function deviceCountry(): string | undefined {
  return /^[A-Z]{2}$/.exec(getLocales()[0]?.regionCode ?? '')?.[0];
}
