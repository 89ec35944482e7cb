import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useTranslate } from '@/platform/language';
import { Button } from './Button';
import type { Question } from './confirm';
import { Column } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { words } from './words';

const useAsked = create<{ question?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** A sheet, because `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useAsked.setState({ question: undefined });
      resolve(yes);
    }
    useAsked.setState({ question: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactNode {
  const t = useTranslate();
  const { question } = useAsked();
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={() => question.answer(false)}>
      <Column inset gap={8} style={{ paddingBottom: 12 }}>
        <Text tone="muted" style={{ marginBottom: 12 }}>
          {question.text}
        </Text>
        <Button kind="filled" label={question.action} onPress={() => question.answer(true)} />
        <Button label={question.cancel ?? t(words.cancel)} onPress={() => question.answer(false)} />
      </Column>
    </Sheet>
  );
}
