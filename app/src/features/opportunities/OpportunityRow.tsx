import type { OpportunityCard } from '@coulisses/contract/opportunities';
import type { ReactNode } from 'react';
import { ApplicationStatus } from '@/features/applications/ApplicationStatus';
import { dotted } from '@/platform/format';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { useWording } from './wording';

interface Props {
  opportunity: OpportunityCard;
  /** Takes the place of the viewer's application, at the foot. */
  aside?: ReactNode;
  inset?: boolean;
}

export function OpportunityRow({ opportunity, aside, inset }: Props): ReactNode {
  const { id, title, organisation, city, myApplication } = opportunity;
  const { kind, pay, dates, fee, standing, urgent } = useWording(opportunity);
  return (
    <Tappable
      href={`/opportunities/${id}`}
      style={{ gap: 2, paddingVertical: 14, paddingHorizontal: inset ? margin : 0 }}
    >
      <Text kind="eyebrow" tone="muted">
        {kind}
      </Text>
      <Text kind="name">{title}</Text>
      <Text tone="muted">{dotted(organisation.name, city.name)}</Text>
      <Row wrap gap={14} style={{ marginVertical: 4 }}>
        <Text kind="strong">{pay}</Text>
        {dates !== '' && <Text tone="muted">{dates}</Text>}
      </Row>
      <Row spread wrap>
        <Text kind="small" tone={urgent ? 'accent' : 'muted'}>
          {dotted(standing, fee)}
        </Text>
        {aside ?? (myApplication && <ApplicationStatus status={myApplication.status} />)}
      </Row>
    </Tappable>
  );
}
