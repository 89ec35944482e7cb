import { fieldLabels } from '@coulisses/contract/fields';
import { getOrganisation, type Organisation } from '@coulisses/contract/organisations';
import { organisationTypeLabels } from '@coulisses/contract/summaries';
import type { ReactNode } from 'react';
import { OpenOpportunities } from '@/features/opportunities/OpenOpportunities';
import { useRead } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Tags } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { Masthead } from '@/ui/Masthead';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';

export function OrganisationScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getOrganisation, { params: useRouteId() });
  return (
    <Screen title={query.data?.name ?? t(words.organisations)} header="bare">
      <Loaded query={query}>{(organisation) => <OrganisationPage organisation={organisation} />}</Loaded>
    </Screen>
  );
}

function OrganisationPage({ organisation }: { organisation: Organisation }): ReactNode {
  const t = useTranslate();
  const { id, name, type, city, description, fields, viewerRole } = organisation;
  return (
    <Body>
      <Column gap={12}>
        <Masthead
          of={organisation}
          name={name}
          line={dotted(type !== 'other' && t(organisationTypeLabels[type]), city.name)}
        />
        {description !== '' && <Text tone="muted">{description}</Text>}
        <Tags labels={fields.map((field) => t(fieldLabels[field]))} />
      </Column>
      <OpenOpportunities orgId={id} admin={viewerRole === 'admin'} />
    </Body>
  );
}
