import { applicationsClosed } from '@coulisses/contract/applications';
import type { Opportunity } from '@coulisses/contract/opportunities';
import { mdiOpenInNew } from '@mdi/js';
import type { ReactNode } from 'react';
import { ApplicationStatus } from '@/features/applications/ApplicationStatus';
import { applicationPhrases } from '@/features/applications/wording';
import { useIsOnline } from '@/platform/connectivity';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { openPage } from '@/platform/native/browser';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useWording } from './wording';

const phrases = {
  ...applicationPhrases,
  view: { en: 'My application', fr: 'Ma candidature' },
  original: { en: 'See the listing', fr: 'Voir l’annonce' },
  offline: { en: 'Applying needs a connection.', fr: 'Il faut une connexion pour postuler.' },
};

export function ApplyBar({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const online = useIsOnline();
  const { pay, standing, urgent } = useWording(opportunity);
  const { id, myApplication, acceptsApplications, organisation, source } = opportunity;
  const elsewhere = organisation ? null : source?.url;

  if (myApplication) {
    return (
      <Row>
        <Column fill>
          <ApplicationStatus status={myApplication.status} />
          <Text kind="small" tone="muted">
            {t(phrases.sentOn, { date: format.day(myApplication.createdAt) })}
          </Text>
        </Column>
        <Button label={t(phrases.view)} href={`/applications/${myApplication.id}`} />
      </Row>
    );
  }
  if (!acceptsApplications) return <Text tone="muted">{t(applicationsClosed.message)}</Text>;
  return (
    <Row>
      <Column fill>
        <Text kind={opportunity.pay ? 'name' : 'strong'}>{pay}</Text>
        <Text kind="small" tone={urgent ? 'accent' : 'muted'}>
          {online ? standing : t(phrases.offline)}
        </Text>
      </Column>
      {elsewhere ? (
        <Button
          kind="filled"
          icon={mdiOpenInNew}
          label={t(phrases.original)}
          disabled={!online}
          onPress={() => openPage(elsewhere)}
        />
      ) : (
        <Button kind="filled" label={t(phrases.apply)} disabled={!online} href={`/opportunities/${id}/apply`} />
      )}
    </Row>
  );
}
