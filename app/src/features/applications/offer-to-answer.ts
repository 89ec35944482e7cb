import { countApplicantsLeft } from '@coulisses/contract/applications';
import { router } from 'expo-router';
import { call } from '@/platform/api/client';
import type { Translate } from '@/platform/language';
import { confirm } from '@/ui/confirm';
import { answerHref } from './answers';
import { applicationPhrases } from './wording';

const phrases = {
  waiting: {
    en: '{count, plural, one {# applicant still waits} other {# applicants still wait}} for an answer',
    fr: '{count, plural, one {# candidature attend} other {# candidatures attendent}} encore une réponse',
  },
  advice: {
    en: 'If you have made your choice, one message tells them all.',
    fr: 'Si votre choix est fait, un seul message suffit pour prévenir tout le monde.',
  },
  later: { en: 'Later', fr: 'Plus tard' },
};

/** For an opportunity that was just closed. Should the count not load, Applicants makes the same offer. */
export async function offerToAnswer(id: string, t: Translate): Promise<void> {
  const left = await call(countApplicantsLeft, { params: { id } }).catch(() => undefined);
  const count = left ? left.toReview + left.shortlisted : 0;
  if (count === 0) return;
  const question = {
    title: t(phrases.waiting, { count }),
    text: t(phrases.advice),
    action: t(applicationPhrases.answerLeft),
    cancel: t(phrases.later),
  };
  if (await confirm(question)) router.push(answerHref(id));
}
