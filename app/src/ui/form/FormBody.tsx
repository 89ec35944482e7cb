import { usePreventRemove } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { KeyboardScrollView, KeyboardStickyView } from '@/platform/native/keyboard';
import { Button } from '../Button';
import { useBottomInset } from '../bottom-inset';
import { confirm } from '../confirm';
import { PinnedBar } from '../Screen';
import { ErrorText } from '../states';
import { Text } from '../Text';
import { margin } from '../theme';
import { words } from '../words';
import type { Form } from './use-form';

const phrases = {
  leave: { en: 'Discard your changes?', fr: 'Abandonner vos modifications ?' },
  lost: { en: 'What you entered has not been saved.', fr: 'Ce que vous avez saisi n’a pas été enregistré.' },
  discard: { en: 'Discard', fr: 'Abandonner' },
  stay: { en: 'Keep editing', fr: 'Continuer la saisie' },
  offline: {
    en: 'You are offline. What you have typed stays here, to send once you are back online.',
    fr: 'Vous êtes hors ligne. Votre saisie reste ici, prête à partir au retour du réseau.',
  },
};

interface Props<Values extends FieldValues> extends PropsWithChildren {
  form: Form<Values>;
  /** "Save", unless given. */
  submitLabel?: string;
  /** For a form with nothing worth a question before leaving. */
  disposable?: boolean;
}

/** A form's scrolling fields and its pinned button, clear of the keyboard. It asks before typed text is lost. */
export function FormBody<Values extends FieldValues>({
  form,
  submitLabel,
  disposable,
  children,
}: Props<Values>): ReactNode {
  const t = useTranslate();
  const online = useIsOnline();
  const bottom = useBottomInset();

  const allowLeaving = usePreventRemove(form.unsaved && !disposable, async ({ repeat }) => {
    const question = {
      title: t(phrases.leave),
      text: t(phrases.lost),
      action: t(phrases.discard),
      cancel: t(phrases.stay),
    };
    if (await confirm(question)) repeat();
  });
  form.beforeLeaving.current = allowLeaving;

  return (
    <>
      <KeyboardScrollView
        bottomOffset={110}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 20, padding: margin, paddingTop: 8 }}
      >
        {children}
      </KeyboardScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <PinnedBar>
          <ErrorText message={form.failure} />
          {!online && (
            <Text kind="small" tone="muted">
              {t(phrases.offline)}
            </Text>
          )}
          <Button
            kind="filled"
            label={submitLabel ?? t(words.save)}
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </PinnedBar>
      </KeyboardStickyView>
    </>
  );
}
