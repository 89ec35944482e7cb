import { issueMessages } from '@coulisses/contract/core/problem';
import { maxMessageLength, sendMessage } from '@coulisses/contract/messages';
import { mdiArrowUp, mdiClockOutline } from '@mdi/js';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { offerPush } from '@/features/notifications/push-permission';
import { useLanguage, useTranslate } from '@/platform/language';
import { afterPaint } from '@/platform/native/screen-stage';
import { LengthCount } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { ErrorText } from '@/ui/states';
import { Tappable } from '@/ui/Tappable';
import { themedStyles, touchTarget, typography, useColors, useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { useChat } from './ChatProvider';
import { useMessageDraft } from './use-message-draft';

const phrases = {
  placeholder: { en: 'Write a message', fr: 'Votre message' },
  unsaved: {
    en: 'This device could not save the message. Free some space and try again.',
    fr: 'L’appareil n’a pas pu enregistrer le message. Libérez de l’espace et réessayez.',
  },
};

const inBrowser = Platform.OS === 'web';
/** A phone's text box grows with its text by itself. */
const growing = inBrowser && ({ fieldSizing: 'content' } as TextStyle);

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const language = useLanguage();
  const { muted } = useColors();
  const atDesk = useIsWide() && inBrowser;
  const { outbox } = useChat();
  const [text, setText] = useMessageDraft(conversationId);
  const [error, setError] = useState<string>();
  const [tapped, setTapped] = useState(false);
  const saving = useRef(false);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const blank = text.trim() === '';

  async function send(): Promise<void> {
    if (blank || saving.current) return;
    const checked = sendMessage.body.shape.text.safeParse(text, { error: issueMessages(language) });
    setError(checked.error?.issues[0]?.message);
    if (!checked.success) return;
    saving.current = true;
    try {
      await outbox.add(conversationId, checked.data);
      // What was typed while it was being saved stays.
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
      void offerPush();
    } catch {
      setError(t(phrases.unsaved));
    }
    saving.current = false;
  }

  /** Drawing the thread takes a slow phone longer than a tap should wait, so the button answers first. */
  function sendOnTap(): void {
    input.current?.focus();
    setTapped(true);
    afterPaint(() => void send().then(() => setTapped(false)));
  }

  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  };

  return (
    <>
      <ErrorText message={error} />
      <LengthCount text={text} limit={maxMessageLength} />
      <Row style={{ alignItems: 'flex-end' }}>
        <TextInput
          ref={input}
          multiline
          value={text}
          onChangeText={setText}
          onKeyPress={atDesk ? sendOnEnter : undefined}
          aria-label={t(words.message)}
          aria-invalid={Boolean(error)}
          placeholder={t(phrases.placeholder)}
          placeholderTextColor={muted}
          style={[styles.input, growing]}
        />
        <Tappable
          aria-label={t(words.send)}
          aria-busy={tapped}
          disabled={blank || tapped}
          onPress={sendOnTap}
          style={styles.send}
        >
          <Icon path={tapped ? mdiClockOutline : mdiArrowUp} tone="onAccent" />
        </Tappable>
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.body,
    // Under 16, Safari zooms in on the box.
    fontSize: 16,
    flex: 1,
    minHeight: touchTarget,
    maxHeight: 154,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: touchTarget / 2,
    borderColor: colors.muted,
    color: colors.ink,
    backgroundColor: colors.surface,
  },
  send: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: touchTarget / 2,
    backgroundColor: colors.accent,
  },
}));
