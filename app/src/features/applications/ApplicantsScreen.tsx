import { type Application, listApplicants } from '@coulisses/contract/applications';
import { getOpportunity } from '@coulisses/contract/opportunities';
import {
  applicationStatuses,
  type ApplicationStatus as StatusName,
} from '@coulisses/contract/rules/application-status';
import { mdiAccountGroupOutline } from '@mdi/js';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { itemsOf, usePages, useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Avatar } from '@/ui/Avatar';
import { Chip, ChipBar } from '@/ui/Chip';
import { Column, Hairline, Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, useColors, useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { ApplicationDetail } from './ApplicationDetail';
import { ApplicationStatus, forAdmin } from './ApplicationStatus';

const phrases = {
  title: { en: 'Applicants', fr: 'Candidatures' },
  all: { en: 'All', fr: 'Toutes' },
  none: { en: 'No applicants here yet', fr: 'Aucune candidature ici pour l’instant' },
  find: { en: 'Search for people', fr: 'Chercher des profils' },
};

export function ApplicantsScreen(): ReactNode {
  const t = useTranslate();
  const wide = useIsWide();
  const params = useRouteId();
  const [status, setStatus] = useState<StatusName>();
  const [picked, setPicked] = useState<string>();
  const opportunity = useRead(getOpportunity, { params }).data;
  const pages = usePages(listApplicants, { params, query: { status } });
  const first = itemsOf(pages.data)[0]?.id;
  // Held once shown, so that a new applicant cannot slide under the admin's next click.
  if (wide && !picked && first) setPicked(first);

  const list = (
    <PagedList
      pages={pages}
      renderItem={(application) => (
        <ApplicantRow
          application={application}
          current={wide && application.id === picked}
          onPress={wide ? () => setPicked(application.id) : undefined}
        />
      )}
      empty={{
        icon: mdiAccountGroupOutline,
        title: t(phrases.none),
        action: { label: t(phrases.find), onPress: () => router.dismissTo('/search') },
      }}
    />
  );
  return (
    <Screen wide title={t(phrases.title)}>
      <Column gap={6}>
        <Column inset>
          <Text tone="muted">{opportunity?.title ?? ' '}</Text>
        </Column>
        <ChipBar>
          {[undefined, ...applicationStatuses].map((value) => (
            <Chip
              key={value ?? 'all'}
              label={t(value ? forAdmin[value].label : phrases.all)}
              selected={value === status}
              aria-pressed={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipBar>
        <Hairline inset={!wide} />
      </Column>
      {wide && picked ? <SplitView list={list} detail={<ApplicationDetail key={picked} id={picked} />} /> : list}
    </Screen>
  );
}

interface RowProps {
  application: Application;
  current: boolean;
  onPress?(): void;
}

function ApplicantRow({
  application: { id, applicant, status, note, createdAt },
  current,
  onPress,
}: RowProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { surface } = useColors();
  return (
    <Tappable
      href={`/applications/${id}`}
      onPress={onPress}
      style={[{ gap: 6, paddingVertical: 12, paddingHorizontal: margin }, current && { backgroundColor: surface }]}
    >
      <Row gap={12}>
        <Avatar of={applicant} />
        <Column fill>
          <Row spread wrap>
            <Text kind="strong">{applicant?.displayName ?? t(words.deletedUser)}</Text>
            <ApplicationStatus admin status={status} />
          </Row>
          <Text kind="small" tone="muted">
            {dotted(
              applicant && format.trade(applicant.tradeId, applicant.tradeForm),
              applicant?.city.name,
              format.ago(createdAt),
            )}
          </Text>
        </Column>
      </Row>
      {note !== '' && (
        <Text kind="small" numberOfLines={2}>
          {note.replace(/\s+/g, ' ')}
        </Text>
      )}
    </Tappable>
  );
}
