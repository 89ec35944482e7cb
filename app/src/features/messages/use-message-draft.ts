import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';

/** The composer's text, which waits on the device when the conversation is left. */
export function useMessageDraft(conversationId: string): [string, Dispatch<SetStateAction<string>>] {
  const [storage] = useState(() => accountStorage(currentSession()));
  const [text, setText] = useState('');
  const [restored, setRestored] = useState(false);
  const name = `messageDraft/${conversationId}`;

  useEffect(() => {
    void storage.getItem(name).then((saved) => {
      setText((typed) => typed || (saved ?? ''));
      setRestored(true);
    });
  }, [storage, name]);

  useEffect(() => {
    if (restored) (text ? storage.setItem(name, text) : storage.removeItem(name)).catch(() => undefined);
  }, [storage, name, text, restored]);

  return [text, setText];
}
