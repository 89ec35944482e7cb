import type { Phrase } from '@coulisses/contract/core/language';
import { type Field, fieldLabels } from '@coulisses/contract/fields';
import { type NotificationType, notificationTypes } from '@coulisses/contract/notifications';
import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useTranslate } from '@/platform/language';
import { Choices, optionsFrom } from '@/ui/Choices';
import { Toggle } from '@/ui/form/ChoiceField';
import { ActionRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { turnOnLabel, turnOnPush, usePushPermission } from './push-permission';
import { useNotificationSettings } from './use-notification-settings';

const labels: Record<NotificationType, Phrase> = {
  message: { en: 'Messages', fr: 'Messages' },
  bravo: { en: 'Bravos', fr: 'Bravos' },
  follower: { en: 'New followers', fr: 'Nouveaux abonnés' },
  application: { en: 'Application updates', fr: 'Suivi des candidatures' },
  opportunity: { en: 'New opportunities', fr: 'Nouvelles offres' },
};

const hints: Partial<Record<NotificationType, Phrase>> = {
  follower: { en: 'Also invitations and credits', fr: 'Ainsi que les invitations et les crédits' },
  application: { en: 'Yours, and those you receive', fr: 'Les vôtres et celles que vous recevez' },
  opportunity: {
    en: 'In the fields that you follow, and from your saved searches',
    fr: 'Dans les domaines que vous suivez, et d’après vos recherches enregistrées',
  },
};

const phrases = {
  title: { en: 'Notifications', fr: 'Notifications' },
  fields: { en: 'Followed fields', fr: 'Domaines suivis' },
  fieldsText: {
    en: 'You are told when an opportunity opens in one of these.',
    fr: 'Nous vous prévenons dès qu’une offre paraît dans l’un d’eux.',
  },
  email: { en: 'E-mail reminders', fr: 'Rappels par e-mail' },
  emailHint: {
    en: 'For unread messages and applications, when no phone is notified',
    fr: 'Pour les messages et candidatures non lus, si aucun téléphone n’est prévenu',
  },
  off: {
    en: 'Notifications are off in system settings',
    fr: 'Les notifications sont désactivées dans les réglages du système',
  },
  onThisPhone: { en: 'This phone is not notified yet', fr: 'Ce téléphone n’est pas encore prévenu' },
};

export function NotificationSettings(): ReactNode {
  const t = useTranslate();
  const { query, unsaved, change } = useNotificationSettings();
  return (
    <Section title={t(phrases.title)}>
      <PermissionRow />
      <Loaded query={query}>
        {(saved) => {
          const settings = { ...saved, ...unsaved };
          const { followedFields } = settings;
          const toggleField = (field: Field): Field[] =>
            followedFields.includes(field)
              ? followedFields.filter((kept) => kept !== field)
              : [...followedFields, field];
          return (
            <Column>
              {notificationTypes.map((type) => (
                <Toggle
                  key={type}
                  label={t(labels[type])}
                  hint={hints[type] && t(hints[type])}
                  value={settings[type]}
                  onChange={(on) => change({ [type]: on })}
                />
              ))}
              <Toggle
                label={t(phrases.email)}
                hint={t(phrases.emailHint)}
                value={settings.email}
                onChange={(email) => change({ email })}
              />
              <Column gap={2} style={{ marginTop: 10, marginBottom: 8 }}>
                <Text kind="strong" level={3}>
                  {t(phrases.fields)}
                </Text>
                <Text kind="small" tone="muted">
                  {t(phrases.fieldsText)}
                </Text>
              </Column>
              <Choices
                label={t(phrases.fields)}
                options={optionsFrom(fieldLabels, t)}
                chosen={followedFields}
                onPick={(field) => change({ followedFields: toggleField(field) })}
              />
            </Column>
          );
        }}
      </Loaded>
    </Section>
  );
}

function PermissionRow(): ReactNode {
  const t = useTranslate();
  const permission = usePushPermission();
  if (permission === 'denied') {
    const openSettings = (): unknown => Linking.openSettings();
    return (
      <ActionRow
        icon={mdiBellOffOutline}
        label={t(phrases.off)}
        detail={t(words.systemSettings)}
        onPress={openSettings}
      />
    );
  }
  if (permission !== 'askable') return null;
  return (
    <ActionRow icon={mdiBellRingOutline} label={t(turnOnLabel)} detail={t(phrases.onThisPhone)} onPress={turnOnPush} />
  );
}
