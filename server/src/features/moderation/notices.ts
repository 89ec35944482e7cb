import { type Phrase, translate } from '@coulisses/contract/core/language';
import { type Decision, reasonLabels, subjectLabels } from '@coulisses/contract/moderation';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { letter } from '../../platform/mail/letter.tsx';
import { queueMail } from '../../platform/mail/outbox.ts';
import { notify } from '../notifications/notify.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { sendFrame } from '../sockets/send-frame.ts';
import { judgedBy } from './access.ts';
import type { CaseRow, StepRow } from './tables.ts';

const title = { en: 'Moderation', fr: 'Modération' };

const phrases = {
  report: { en: 'A report awaits a moderator.', fr: 'Un signalement attend d’être examiné.' },
  appeal: { en: 'A decision has been contested.', fr: 'Une décision est contestée.' },
  acted: {
    en: 'Thank you for your report. A moderator has acted on it.',
    fr: 'Merci pour votre signalement. La modération y a donné suite.',
  },
  dismissed: {
    en: 'Thank you for your report. A moderator found no breach of the terms of use.',
    fr: 'Merci pour votre signalement. La modération n’a pas relevé de manquement aux conditions d’utilisation.',
  },
  reason: { en: 'Reason', fr: 'Motif' },
  note: { en: 'From the moderator', fr: 'Mot de la modération' },
  contest: { en: 'Read or contest the decision', fr: 'Lire ou contester la décision' },
  read: { en: 'Read the decision', fr: 'Lire la décision' },
};

const headings = {
  remove: { en: 'A moderator removed something of yours', fr: 'La modération a retiré un de vos contenus' },
  suspend: { en: 'Your account is suspended', fr: 'Votre compte est suspendu' },
  suspendTeam: { en: 'Your organisation is suspended', fr: 'Votre structure est suspendue' },
  uphold: { en: 'The decision that you contested stands', fr: 'La décision que vous avez contestée est maintenue' },
  restore: {
    en: 'A moderator reversed a decision about you',
    fr: 'La modération a annulé une décision vous concernant',
  },
};

/** No notice names a person or quotes anything, so none needs finding when an account is deleted. */
function tell(tx: Transaction, userIds: string[], body: Phrase, caseId: string, path: string): Promise<void> {
  return notify(tx, userIds, { type: 'message', title, body, values: {}, targetId: caseId, path });
}

export async function callModerators(tx: Transaction, caseId: string, about: 'report' | 'appeal'): Promise<void> {
  const judges = await tx.db
    .selectFrom(['cases', 'moderators'])
    .select('moderators.userId')
    .where('cases.id', '=', caseId)
    .where(judgedBy(sql.ref('moderators.userId')))
    .execute();
  const ids = judges.map(({ userId }) => userId);
  await tell(tx, ids, phrases[about], caseId, `/moderation/${caseId}`);
}

export async function thankReporters(tx: Transaction, caseId: string, decision: Decision): Promise<void> {
  const reports = await tx.db.selectFrom('reports').select('byId').where('caseId', '=', caseId).execute();
  const ids = reports.flatMap(({ byId }) => byId ?? []);
  await tell(tx, ids, decision === 'dismiss' ? phrases.dismissed : phrases.acted, caseId, '/notifications');
}

/** Also by mail, which no setting mutes and which reaches a suspended account. */
export async function tellAuthors(
  tx: Transaction,
  origin: string,
  { id, kind, ownerId, excerpt }: CaseRow,
  { action, reason, note }: Pick<StepRow, 'reason' | 'note'> & { action: Exclude<Decision, 'dismiss'> },
): Promise<void> {
  if (!ownerId) return;
  const adminIds = await adminIdsOf(tx, ownerId);
  const isTeam = adminIds.length > 0;
  const authorIds = isTeam ? adminIds : [ownerId];
  const suspendsTeam = isTeam && (action === 'suspend' || (action === 'remove' && kind === 'organisation'));
  const heading = headings[suspendsTeam ? 'suspendTeam' : action];
  await tell(tx, authorIds, { en: `${heading.en}.`, fr: `${heading.fr}.` }, id, '/sanctions');
  // A suspended account takes no notification. Its open app asks for them at this, and so learns of it.
  sendFrame(tx, authorIds, { type: 'notification' });

  const accounts = await tx.db.selectFrom('accounts').selectAll().where('id', 'in', authorIds).execute();
  for (const { email, language } of accounts) {
    const t = (phrase: Phrase): string => translate(phrase, language);
    const facts: [string, string][] = [
      [t(subjectLabels[kind]), excerpt],
      [t(phrases.reason), reason ? t(reasonLabels[reason]) : ''],
      [t(phrases.note), note],
    ];
    const blocks = [
      { facts: facts.filter(([, value]) => value !== '') },
      { label: t(reason ? phrases.contest : phrases.read), url: `${origin}/sanctions` },
    ];
    await queueMail(tx, letter({ to: email, language, subject: t(heading), heading: t(heading), blocks }));
  }
}
