import type { OpportunityCard } from '@coulisses/contract/opportunities';
import { mdiOpenInNew } from '@mdi/js';
import type { ReactNode } from 'react';
import { AnswerRate } from '@/features/applications/AnswerRate';
import { ApplicationStatus } from '@/features/applications/ApplicationStatus';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Column, Row } from '@/ui/layout';
import { Status } from '@/ui/Status';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { employerOf, type Listing, opportunityPhrases, useWording } from './wording';

interface Props {
  opportunity: OpportunityCard;
  /** Takes the place of the viewer's application, at the foot. */
  aside?: ReactNode;
  inset?: boolean;
  below?: ReactNode;
}

export function OpportunityRow({ opportunity, aside, inset, below }: Props): ReactNode {
  const { id, myApplication, answerRate } = opportunity;
  const rate = answerRate === null ? undefined : <AnswerRate percent={answerRate} />;
  return (
    <Tappable href={`/opportunities/${id}`} style={{ paddingVertical: 14, paddingHorizontal: inset ? margin : 0 }}>
      <ListingSummary
        listing={opportunity}
        aside={aside ?? (myApplication ? <ApplicationStatus status={myApplication.status} /> : rate)}
      />
      {below}
    </Tappable>
  );
}

export function ListingSummary({ listing, aside }: { listing: Listing; aside?: ReactNode }): ReactNode {
  const t = useTranslate();
  const { title, organisation, source, city } = listing;
  const { kind, pay, dates, fee, standing, urgent } = useWording(listing);
  const via = source?.name && (
    <Status
      tone="muted"
      icon={organisation ? undefined : mdiOpenInNew}
      label={t(opportunityPhrases.via, { source: source.name })}
    />
  );
  return (
    <Column gap={2}>
      <Text kind="eyebrow" tone="muted">
        {kind}
      </Text>
      <Text kind="name">{title}</Text>
      <Text tone="muted">{dotted(employerOf(listing), city.name)}</Text>
      <Row wrap gap={14} style={{ marginVertical: 4 }}>
        {listing.pay ? <Text kind="strong">{pay}</Text> : <Text tone="muted">{pay}</Text>}
        {dates !== '' && <Text tone="muted">{dates}</Text>}
      </Row>
      <Row spread wrap>
        <Text kind="small" tone={urgent ? 'accent' : 'muted'}>
          {dotted(standing, fee)}
        </Text>
        {via}
        {aside}
      </Row>
    </Column>
  );
}
