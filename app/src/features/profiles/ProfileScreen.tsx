import { getProfile, type Profile } from '@coulisses/contract/profiles';
import { mdiCogOutline, mdiTicketOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { AvailabilitySection } from '@/features/availability/AvailabilitySection';
import { eventPhrases } from '@/features/events/wording';
import { FollowButton } from '@/features/follows/FollowButton';
import { FollowCounts } from '@/features/follows/FollowCounts';
import { AgendaButton } from '@/features/hiring/AgendaButton';
import { AddToListButton } from '@/features/lists/AddToListButton';
import { MessageButton } from '@/features/messages/MessageButton';
import { ProfileOutlets } from '@/features/portfolios/ProfileOutlets';
import { PostsSection } from '@/features/posts/SourcePosts';
import { OwnedProjects } from '@/features/projects/OwnedProjects';
import { ProfileCredits, WorkedWith } from '@/features/projects/ProfileCredits';
import { RequestsButton } from '@/features/projects/RequestsButton';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Masthead } from '@/ui/Masthead';
import { goBack } from '@/ui/moves';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { Bio, Career, FurtherTrades, Links, Organisations, Skills } from './sections';
import { Works } from './Works';
import { sectionTitles } from './wording';

export function OwnProfileScreen(): ReactNode {
  const t = useTranslate();
  const profile = useRead(getProfile, { params: { id: useMe().id } });
  return (
    <Screen
      title={t(words.profile)}
      header="tab"
      actions={
        <>
          <AgendaButton />
          <RequestsButton />
          <IconButton icon={mdiCogOutline} label={t(words.settings)} href="/settings" />
        </>
      }
    >
      <Loaded query={profile}>{(loaded) => <ProfilePage profile={loaded} />}</Loaded>
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useTranslate();
  const profile = useRead(getProfile, { params: useRouteId() });
  return (
    <Screen
      title={profile.data?.displayName ?? t(words.profile)}
      header="bare"
      actions={profile.data && <ProfileActions profile={profile.data} />}
    >
      <Loaded query={profile}>{(loaded) => <ProfilePage profile={loaded} />}</Loaded>
    </Screen>
  );
}

function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const { id, displayName } = profile;
  const own = useMe().id === id;
  return (
    <>
      <AddToListButton userId={id} />
      {!own && <SafetyMenu title={displayName} report={{ kind: 'profile', id }} person={profile} onBlocked={goBack} />}
    </>
  );
}

function ProfilePage({ profile }: { profile: Profile }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const own = useMe().id === profile.id;
  const { displayName, tradeId, tradeForm, city, bio } = profile;
  const section = { profile, own };
  return (
    <Body>
      <Column gap={12}>
        <Masthead of={profile} name={displayName} line={dotted(format.trade(tradeId, tradeForm), city.name)}>
          <FollowCounts person id={profile.id} />
        </Masthead>
        {!own && bio !== '' && <Text tone="muted">{bio}</Text>}
        {own ? (
          <Row>
            <Button fill label={t(sectionTitles.identity)} href="/profile/identity" />
            <Button icon={mdiTicketOutline} label={t(eventPhrases.myTickets)} href="/my-tickets" />
          </Row>
        ) : (
          <Row>
            <FollowButton fill id={profile.id} />
            <MessageButton fill to={{ userId: profile.id }} />
          </Row>
        )}
        {own && <ProfileOutlets profile={profile} />}
      </Column>
      {own && <Bio {...section} />}
      <Works {...section} />
      <ProfileCredits userId={profile.id} own={own} />
      <AvailabilitySection userId={profile.id} own={own} />
      <OwnedProjects ownerId={profile.id} runs={own} />
      <WorkedWith userId={profile.id} />
      <Career {...section} kind="work" />
      <Skills {...section} />
      <FurtherTrades {...section} />
      <Career {...section} kind="education" />
      <Links {...section} />
      <Organisations {...section} />
      <PostsSection sourceId={profile.id} compose={own && {}} />
    </Body>
  );
}
