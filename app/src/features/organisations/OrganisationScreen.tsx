import { fieldLabels } from '@coulisses/contract/fields';
import { getOrganisation, type Organisation } from '@coulisses/contract/organisations';
import { organisationTypeLabels } from '@coulisses/contract/summaries';
import type { ReactNode } from 'react';
import { AnswerRate } from '@/features/applications/AnswerRate';
import { OrganisationEvents } from '@/features/events/sections';
import { FollowButton } from '@/features/follows/FollowButton';
import { FollowCounts } from '@/features/follows/FollowCounts';
import { MessageButton } from '@/features/messages/MessageButton';
import { OpenOpportunities } from '@/features/opportunities/OpenOpportunities';
import { PostsSection } from '@/features/posts/SourcePosts';
import { OwnedProjects } from '@/features/projects/OwnedProjects';
import { useRead } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Tags } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { Masthead } from '@/ui/Masthead';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { OrganisationMenu } from './OrganisationMenu';
import { Alumni, Team } from './sections';

export function OrganisationScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getOrganisation, { params: useRouteId() });
  return (
    <Screen
      title={query.data?.name ?? t(words.organisations)}
      header="bare"
      actions={query.data && <OrganisationMenu organisation={query.data} />}
    >
      <Loaded query={query}>{(organisation) => <OrganisationPage organisation={organisation} />}</Loaded>
    </Screen>
  );
}

function OrganisationPage({ organisation }: { organisation: Organisation }): ReactNode {
  const t = useTranslate();
  const { id, name, type, city, description, fields, answerRate, viewerRole } = organisation;
  const admin = viewerRole === 'admin';
  return (
    <Body>
      <Column gap={12}>
        <Masthead
          of={organisation}
          name={name}
          line={dotted(type !== 'other' && t(organisationTypeLabels[type]), city.name)}
        >
          <FollowCounts id={id} />
        </Masthead>
        {description !== '' && <Text tone="muted">{description}</Text>}
        <Tags labels={fields.map((field) => t(fieldLabels[field]))} />
        <AnswerRate percent={answerRate} />
        {!admin && (
          <Row>
            <FollowButton fill id={id} />
            {organisation.canMessage && <MessageButton fill to={{ orgId: id }} />}
          </Row>
        )}
      </Column>
      <OwnedProjects ownerId={id} runs={admin} />
      <OpenOpportunities orgId={id} admin={admin} />
      <OrganisationEvents orgId={id} admin={admin} />
      <Team orgId={id} admin={admin} />
      {type === 'school' && <Alumni orgId={id} admin={admin} />}
      <PostsSection sourceId={id} compose={admin && { orgId: id }} />
    </Body>
  );
}
