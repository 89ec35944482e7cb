import { mdiReply } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Status } from '@/ui/Status';

const answers = { en: 'Answers {share, number, percent}', fr: '{share, number, percent} de réponses' };

/** The share of applicants whom an organisation answers. Green is kept for a rate worth it. */
export function AnswerRate({ percent }: { percent: number | null }): ReactNode {
  const t = useTranslate();
  if (percent === null) return null;
  const label = t(answers, { share: percent / 100 });
  return <Status icon={mdiReply} tone={percent >= 80 ? 'confirmed' : 'muted'} label={label} />;
}
