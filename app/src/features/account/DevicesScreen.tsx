import { deleteOtherSessions, deleteSession, listSessions, type SessionSummary } from '@coulisses/contract/sessions';
import { mdiCellphone, mdiCheck, mdiMonitor } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { accountPhrases } from './wording';

const phrases = {
  intro: {
    en: 'Your account is open on these devices. Sign out any that you have lost or do not recognise.',
    fr: 'Votre compte est ouvert sur ces appareils. Déconnectez ceux que vous avez perdus ou ne reconnaissez pas.',
  },
  app: { en: 'Coulisses app', fr: 'Application Coulisses' },
  unknown: { en: 'Unknown device', fr: 'Appareil inconnu' },
  current: { en: 'This device', fr: 'Cet appareil' },
  since: { en: 'Signed in on {day}', fr: 'Connexion le {day}' },
  used: { en: 'last used on {day}', fr: 'dernier usage le {day}' },
  end: { en: 'Sign out', fr: 'Déconnecter' },
  endOthers: { en: 'Sign out all other devices', fr: 'Déconnecter tous les autres appareils' },
  effect: {
    en: 'It takes effect at once. Signing in again needs a code from your e-mail.',
    fr: 'L’effet est immédiat. Pour se reconnecter, il faudra un code reçu par e-mail.',
  },
};

export function DevicesScreen(): ReactNode {
  const t = useTranslate();
  const endOthers = useAction(deleteOtherSessions);
  const question = { title: t(phrases.endOthers), text: t(phrases.effect), action: t(phrases.end) };
  return (
    <Screen title={t(accountPhrases.devices)}>
      <Loaded query={useRead(listSessions, { staleTime: 0 })}>
        {({ items }) => (
          <Body>
            <Text tone="muted">{t(phrases.intro)}</Text>
            <Column>
              {items.map((session) => (
                <SessionRow key={session.id} {...session} />
              ))}
            </Column>
            {items.length > 1 && (
              <Button label={t(phrases.endOthers)} busy={endOthers.busy} onPress={() => endOthers.run({}, question)} />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

function SessionRow({ id, browser, system, current, createdAt, lastUsedAt }: SessionSummary): ReactNode {
  const t = useTranslate();
  const { day } = useFormat();
  const end = useAction(deleteSession);
  const onPhone = system === 'iOS' || system === 'Android';
  const title = dotted(browser ?? (onPhone && t(phrases.app)), system) || t(phrases.unknown);
  const question = { title, text: t(phrases.effect), action: t(phrases.end) };
  return (
    <Column>
      <Hairline />
      <ListRow
        title={title}
        detail={dotted(
          t(phrases.since, { day: day(createdAt) }),
          !current && t(phrases.used, { day: day(lastUsedAt) }),
        )}
        start={<Icon path={onPhone ? mdiCellphone : mdiMonitor} />}
        end={
          current ? (
            <Status icon={mdiCheck} label={t(phrases.current)} tone="confirmed" />
          ) : (
            <Button
              kind="text"
              label={t(phrases.end)}
              spokenLabel={`${t(phrases.end)}, ${title}`}
              busy={end.busy}
              onPress={() => end.run({ params: { id } }, question)}
            />
          )
        }
      />
    </Column>
  );
}
