import { reasonLabels, type Step } from '@coulisses/contract/moderation';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { stepLabels } from './wording';

interface Props {
  title: string;
  by?: string;
  note: string;
  createdAt: string;
}

/** A line of a case's history: a report, a decision or an appeal. */
export function Entry({ title, by, note, createdAt }: Props): ReactNode {
  const format = useFormat();
  return (
    <Column gap={2} style={{ paddingVertical: 6 }}>
      <Text kind="strong">{title}</Text>
      {note !== '' && <Text>{note}</Text>}
      <Text kind="small" tone="muted">
        {dotted(by, format.ago(createdAt))}
      </Text>
    </Column>
  );
}

export function StepEntry({ step: { action, reason, note, createdAt }, by }: { step: Step; by?: string }): ReactNode {
  const t = useTranslate();
  const title = dotted(t(stepLabels[action]), reason && t(reasonLabels[reason]));
  return <Entry title={title} by={by} note={note} createdAt={createdAt} />;
}
