import { translate } from '@coulisses/contract/core/language';
import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import { currentLanguage } from '@/platform/language';
import { words } from './words';

export interface Question {
  title: string;
  text: string;
  /** The verb on the button that goes ahead. */
  action: string;
  cancel?: string;
}

/** The system's alert, because iOS may not present a sheet while another, such as a menu, is closing. */
export function confirm({ title, text, action, cancel }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const refuse = (): void => resolve(false);
    Alert.alert(
      title,
      text,
      [
        { text: cancel ?? translate(words.cancel, currentLanguage()), style: 'cancel', onPress: refuse },
        { text: action, onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: refuse },
    );
  });
}

export function ConfirmHost(): ReactNode {
  return null;
}
