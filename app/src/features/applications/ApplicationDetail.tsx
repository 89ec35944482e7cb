import {
  type Application,
  createDocumentLink,
  getApplication,
  setApplicationStatus,
} from '@coulisses/contract/applications';
import { canMove } from '@coulisses/contract/rules/application-status';
import { mdiFilePdfBox } from '@mdi/js';
import type { ReactNode } from 'react';
import { hiringPhrases } from '@/features/hiring/wording';
import { MessageButton } from '@/features/messages/MessageButton';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { openDownload } from '@/platform/native/browser';
import { serverOrigin } from '@/platform/native/server-origin';
import { useMe } from '@/platform/session/use-me';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { LinkedText } from '@/ui/LinkedText';
import { ListRow, PersonRow } from '@/ui/ListRow';
import { Column, Hairline, Row } from '@/ui/layout';
import { Body, Loaded } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { ApplicationStatus } from './ApplicationStatus';
import { isDecidable } from './answers';
import { PrivateNoteRow } from './PrivateNote';
import { applicationPhrases } from './wording';

const phrases = {
  ...applicationPhrases,
  answer: { en: 'The organisation’s answer', fr: 'Réponse de la structure' },
  replyBy: { en: 'An answer is due by {date}', fr: 'Réponse attendue d’ici le {date}' },
  seeOffer: { en: 'See the offer', fr: 'Voir la proposition' },
  seeBooking: { en: 'See the booking', fr: 'Voir l’engagement' },
  declineQuestion: { en: 'Decline this application?', fr: 'Refuser cette candidature ?' },
  declineText: { en: '{name} is told at once.', fr: '{name} en aura connaissance aussitôt.' },
  withdraw: { en: 'Withdraw', fr: 'Retirer ma candidature' },
  withdrawQuestion: { en: 'Withdraw your application?', fr: 'Retirer votre candidature ?' },
  withdrawText: {
    en: 'This is final: you cannot apply to this opportunity again.',
    fr: 'C’est définitif : vous ne pourrez plus postuler à cette offre.',
  },
};

/** An application, as its author or as an admin sees it. */
export function ApplicationDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead(getApplication, { params: { id } })}>{(loaded) => <Detail application={loaded} />}</Loaded>
  );
}

function Detail({ application }: { application: Application }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { id, applicant, opportunity, status, createdAt, note, document, answer, overdue, offerId, privateNote } =
    application;
  const own = applicant?.id === useMe().id;
  const download = useAction(createDocumentLink, ({ path }) => openDownload(serverOrigin + path));
  return (
    <Body>
      <Column gap={8}>
        {own && (
          <ListRow
            title={opportunity.title}
            detail={opportunity.organisation?.name}
            start={opportunity.organisation && <Avatar of={opportunity.organisation} />}
            href={`/opportunities/${opportunity.id}`}
          />
        )}
        {!own && applicant && <PersonRow person={applicant} />}
        {!applicant && <ListRow title={t(words.deletedUser)} start={<Avatar of={null} />} />}
        <Row spread wrap>
          <Text kind="small" tone="muted">
            {t(phrases.sentOn, { date: format.day(createdAt) })}
          </Text>
          <ApplicationStatus status={status} admin={!own} overdue={overdue} offerId={offerId} />
        </Row>
        {own && status === 'sent' && !overdue && opportunity.status !== 'archived' && opportunity.replyBy && (
          <Text kind="small" tone="muted">
            {t(phrases.replyBy, { date: format.date(opportunity.replyBy) })}
          </Text>
        )}
        <Hairline />
      </Column>
      {note !== '' && <LinkedText text={note} />}
      {document && (
        <ListRow
          title={document.name}
          detail={format.fileSize(document.size)}
          start={<Icon path={mdiFilePdfBox} size={32} tone="accent" />}
          onPress={() => download.run({ params: { id } })}
        />
      )}
      {answer !== '' && (
        <Column gap={4}>
          <Text kind="smallStrong">{t(phrases.answer)}</Text>
          <Text selectable>{answer}</Text>
        </Column>
      )}
      {applicant && privateNote !== null && <PrivateNoteRow id={id} text={privateNote} />}
      <Column gap={8}>
        {offerId ? (
          <Button
            kind="filled"
            label={t(status === 'hired' ? phrases.seeBooking : phrases.seeOffer)}
            href={`/options/${offerId}`}
          />
        ) : (
          <Decisions application={application} side={own ? 'applicant' : 'admin'} />
        )}
        {!own && isDecidable(application) && (
          <Button
            kind={status === 'shortlisted' ? 'filled' : 'outlined'}
            label={t(hiringPhrases.makeOffer)}
            href={`/applications/${id}/offer`}
          />
        )}
        {!own && applicant && <MessageButton to={{ applicationId: id }} />}
      </Column>
    </Body>
  );
}

function Decisions({ application, side }: { application: Application; side: 'applicant' | 'admin' }): ReactNode {
  const t = useTranslate();
  const { run, busy } = useAction(setApplicationStatus);
  const name = application.applicant?.displayName ?? '';
  const moves = [
    {
      status: 'declined',
      label: t(words.decline),
      question: { title: t(phrases.declineQuestion), text: t(phrases.declineText, { name }) },
    },
    { status: 'shortlisted', label: t(phrases.shortlist), question: undefined },
    {
      status: 'withdrawn',
      label: t(phrases.withdraw),
      question: { title: t(phrases.withdrawQuestion), text: t(phrases.withdrawText) },
    },
  ] as const;
  return (
    <Row>
      {moves
        .filter(({ status }) => application.applicant && canMove(side, application.status, status))
        .map(({ status, label, question }) => (
          <Button
            key={status}
            fill
            kind={question ? 'outlined' : 'filled'}
            label={label}
            disabled={busy}
            onPress={() =>
              run({ params: { id: application.id }, body: { status } }, question && { ...question, action: label })
            }
          />
        ))}
    </Row>
  );
}
