import { type Clash, getOption, type Option, setOptionStatus } from '@coulisses/contract/hiring';
import { movesFrom } from '@coulisses/contract/rules/option-status';
import { nameOf } from '@coulisses/contract/summaries';
import { mdiCalendarBlankOutline, mdiCashMultiple } from '@mdi/js';
import type { ReactNode } from 'react';
import { MessageButton } from '@/features/messages/MessageButton';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { ListRow, OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { Body, Loaded, PinnedBar, Screen } from '@/ui/Screen';
import { Fact, Headline, Section } from '@/ui/Section';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { awaitsViewer, NextStep } from './NextStep';
import { hiringPhrases, useOptionWording } from './wording';

const phrases = {
  ...hiringPhrases,
  credit: { en: 'A booking gives a credit on this project', fr: 'L’engagement donne un crédit sur ce projet' },
  reason: { en: 'Reason given by {name}', fr: 'Motif donné par {name}' },
  sameDays: { en: 'On the same days', fr: 'Aux mêmes dates' },
  onlyYou: { en: 'Only you see this.', fr: 'Visible de vous uniquement.' },
  marked: { en: 'You marked some of these days as busy.', fr: 'Vous avez marqué certains de ces jours comme pris.' },
  fits: { en: 'You can do both', fr: 'Vous pouvez faire les deux' },
  fitText: {
    en: 'This and {name} can then both be confirmed on the same days.',
    fr: 'Cette demande et celle de {name} pourront alors être confirmées aux mêmes dates.',
  },
  option: { en: 'Release the option', fr: 'Libérer l’option' },
  offer: { en: 'Withdraw the offer', fr: 'Retirer la proposition' },
  told: { en: '{name} is told at once.', fr: '{name} en aura connaissance aussitôt.' },
};

export function OptionScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(getOption, { params: useRouteId() });
  return (
    <Screen header="bare" title={query.data?.role ?? t(hiringPhrases.option)}>
      <Loaded query={query}>{(loaded) => <Detail option={loaded} />}</Loaded>
    </Screen>
  );
}

function Detail({ option }: { option: Option }): ReactNode {
  const t = useTranslate();
  const { kind, other, dates, pay, expiry, standing } = useOptionWording(option);
  const { role, project, message, reason, endedBy, clashes, onBusyDays } = option;
  return (
    <>
      <Body>
        <Column gap={8}>
          <Headline eyebrow={kind} title={role} />
          <Status {...standing} />
        </Column>
        <Column gap={12}>
          <Fact icon={mdiCalendarBlankOutline} text={dates} detail={expiry} />
          {pay && <Fact icon={mdiCashMultiple} text={pay} />}
        </Column>
        <Column>
          <Hairline />
          <PartyRow party={other} />
          {project && <ProjectRow project={project} byline={expiry ? t(phrases.credit) : undefined} />}
          <Hairline />
        </Column>
        {message !== '' && <Text selectable>{message}</Text>}
        {endedBy && reason !== '' && (
          <Column gap={4}>
            <Text kind="smallStrong">{t(phrases.reason, { name: nameOf(option[endedBy]) })}</Text>
            <Text selectable>{reason}</Text>
          </Column>
        )}
        {(clashes.length > 0 || onBusyDays) && (
          <Section title={t(phrases.sameDays)}>
            <Text kind="small" tone="muted">
              {t(phrases.onlyYou)}
            </Text>
            {onBusyDays && <Text>{t(phrases.marked)}</Text>}
            {clashes.map((clash) => (
              <ClashRow key={clash.id} option={option} clash={clash} />
            ))}
          </Section>
        )}
        <Column gap={8}>
          {option.canMessage && (
            <MessageButton to={'displayName' in other ? { userId: other.id } : { orgId: other.id }} />
          )}
          <WayOut option={option} />
        </Column>
      </Body>
      {awaitsViewer(option) && (
        <PinnedBar>
          <NextStep option={option} />
        </PinnedBar>
      )}
    </>
  );
}

function PartyRow({ party }: { party: Option['hirer'] }): ReactNode {
  if (!('displayName' in party)) return <OrganisationRow organisation={party} />;
  return 'city' in party ? (
    <PersonRow person={party} />
  ) : (
    <ListRow title={party.displayName} start={<Avatar of={party} />} />
  );
}

function ClashRow({ option, clash }: { option: Option; clash: Clash }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { run } = useAction(setOptionStatus);
  const { id, hirerName: name, from, to, booked, fits } = clash;
  const label = t(phrases.bothFit);
  const question = { title: label, text: `${t(phrases.fitText, { name })} ${t(words.irreversible)}`, action: label };
  const fit = (): unknown => run({ params: { id: option.id }, body: { status: 'accepted', fitsWith: [id] } }, question);
  const kind = t(booked ? hiringPhrases.booking : hiringPhrases.option);
  return (
    <ListRow
      title={name}
      detail={dotted(kind, format.dateRange(from, to), fits && t(phrases.fits))}
      href={`/options/${id}`}
      end={
        option.status === 'accepted' &&
        !fits && <Button kind="text" label={label} spokenLabel={`${label}, ${name}`} onPress={fit} />
      }
    />
  );
}

function WayOut({ option }: { option: Option }): ReactNode {
  const t = useTranslate();
  const { run } = useAction(setOptionStatus);
  const { otherName: name } = useOptionWording(option);
  const { id, side, status, applicationId } = option;
  if (!movesFrom[side].cancelled?.includes(status)) return null;
  if (status === 'confirmed') return <Button kind="text" label={t(phrases.cancel)} href={`/options/${id}/cancel`} />;
  const label = t(applicationId ? phrases.offer : phrases.option);
  const question = { title: label, text: t(phrases.told, { name }), action: label };
  return (
    <Button
      kind="text"
      label={label}
      onPress={() => run({ params: { id }, body: { status: 'cancelled' } }, question)}
    />
  );
}
