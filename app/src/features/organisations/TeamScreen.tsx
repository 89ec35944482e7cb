import { deleteInvitation, listInvitations, listMembers } from '@coulisses/contract/memberships';
import { getOrganisation, type Organisation } from '@coulisses/contract/organisations';
import { mdiAccountPlusOutline, mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages, useRead } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button, IconButton } from '@/ui/Button';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { PagedSection } from '@/ui/PagedSection';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { MemberMenu } from './MemberMenu';
import { organisationPhrases, roleLabels } from './wording';

const phrases = {
  ...organisationPhrases,
  invited: { en: 'Invited', fr: 'Invitations en attente' },
  cancel: { en: 'Cancel the invitation to {name}', fr: 'Annuler l’invitation de {name}' },
};

export function TeamScreen(): ReactNode {
  const query = useRead(getOrganisation, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(words.team)}>
      <Loaded query={query}>{(organisation) => <TeamPage organisation={organisation} />}</Loaded>
    </Screen>
  );
}

function TeamPage({ organisation }: { organisation: Organisation }): ReactNode {
  const t = useTranslate();
  const { id, contactId, viewerRole } = organisation;
  const members = useRead(listMembers, { params: { id } });
  const admin = viewerRole === 'admin';
  return (
    <Body>
      <Column>
        <OrganisationRow organisation={organisation} />
        <Loaded query={members}>
          {({ items }) =>
            items.map((member) => (
              <Column key={member.id} role="group" aria-label={member.displayName}>
                <Hairline />
                <PersonRow
                  person={member}
                  detail={dotted(t(roleLabels[member.role]), member.id === contactId && t(phrases.contact))}
                  end={admin && <MemberMenu orgId={id} member={member} />}
                />
              </Column>
            ))
          }
        </Loaded>
      </Column>
      {admin && <Invitations orgId={id} />}
      {admin && (
        <Button
          kind="filled"
          icon={mdiAccountPlusOutline}
          label={t(phrases.invite)}
          href={`/organisations/${id}/invite`}
        />
      )}
    </Body>
  );
}

function Invitations({ orgId }: { orgId: string }): ReactNode {
  const t = useTranslate();
  const cancel = useAction(deleteInvitation);
  return (
    <PagedSection
      title={t(phrases.invited)}
      pages={usePages(listInvitations, { params: { id: orgId } })}
      renderItem={({ id, person, role }) => (
        <PersonRow
          person={person}
          detail={t(roleLabels[role])}
          end={
            <IconButton
              icon={mdiClose}
              tone="muted"
              label={t(phrases.cancel, { name: person.displayName })}
              disabled={cancel.busy}
              onPress={() => cancel.run({ params: { id } })}
            />
          }
        />
      )}
    />
  );
}
