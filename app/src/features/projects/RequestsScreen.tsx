import { getRequests } from '@coulisses/contract/requests';
import { mdiInboxOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Column } from '@/ui/layout';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';
import { CreditRequest, DiplomaRequest, InvitationRequest } from './requests';
import { projectPhrases } from './wording';

const phrases = {
  none: { en: 'Nothing waits for your answer', fr: 'Rien n’attend votre réponse' },
  about: {
    en: 'Invitations to a team, and credits to accept or confirm, arrive here.',
    fr: 'Les invitations dans une équipe et les crédits à accepter ou à confirmer arrivent ici.',
  },
};

export function RequestsScreen(): ReactNode {
  const t = useTranslate();
  // Someone who comes from a notification must not be shown a cached list without it.
  const query = useRead(getRequests, { staleTime: 0 });
  return (
    <Screen title={t(projectPhrases.requests)}>
      <Loaded query={query}>
        {({ invitations, credits, diplomas }) =>
          invitations.length + credits.length + diplomas.length === 0 ? (
            <Empty icon={mdiInboxOutline} title={t(phrases.none)} text={t(phrases.about)} />
          ) : (
            <Body>
              <Column gap={12}>
                {invitations.map((invitation) => (
                  <InvitationRequest key={invitation.id} invitation={invitation} />
                ))}
                {credits.map((credit) => (
                  <CreditRequest key={credit.id} credit={credit} />
                ))}
                {diplomas.map((diploma) => (
                  <DiplomaRequest key={diploma.id} diploma={diploma} />
                ))}
              </Column>
            </Body>
          )
        }
      </Loaded>
    </Screen>
  );
}
