import { notFound } from '@coulisses/contract/core/problem';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiEyeOffOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isWithheld, messageFor } from '@/platform/api/api-error';
import { useTranslate } from '@/platform/language';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import type { Action } from './Tappable';
import { Text } from './Text';
import { margin, themedStyles } from './theme';
import { words } from './words';

const notCached = {
  en: 'This has not been saved on your device. It will load once you are back online.',
  fr: 'Ce contenu n’est pas enregistré sur votre appareil. Il s’affichera au retour du réseau.',
};

export interface EmptyProps {
  icon: string;
  title: string;
  text?: string;
  /** The next step. */
  action?: Action | false;
}

export function Empty({ icon, title, text, action }: EmptyProps): ReactNode {
  return (
    <Column gap={12} style={useStyles().empty}>
      <Icon path={icon} size={40} tone="muted" />
      <Text kind="heading" centred>
        {title}
      </Text>
      {text && (
        <Text tone="muted" centred>
          {text}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

export function Gone(): ReactNode {
  return <Empty icon={mdiEyeOffOutline} title={useTranslate()(notFound.message)} />;
}

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <Column role="progressbar" aria-label={t(words.loading)} gap={32} style={{ padding: margin }}>
      {(['70%', '55%', '80%', '60%'] as const).map((width) => (
        <Column key={width} gap={10}>
          <View style={[styles.bone, { width: '30%' }]} />
          <View style={[styles.bone, { width, height: 20 }]} />
          <View style={[styles.bone, { width: '45%' }]} />
        </Column>
      ))}
    </Column>
  );
}

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused'> & { data: unknown; refetch(): unknown };

export function hasContent(query: QueryState): boolean {
  return query.data !== undefined && !isWithheld(query.error);
}

/** What stands in for a query that has nothing to show: loading, offline, failed or gone. */
export function Placeholder({ query }: { query: QueryState }): ReactNode {
  const t = useTranslate();
  if (isWithheld(query.error)) return <Empty icon={mdiEyeOffOutline} title={messageFor(query.error, t)} />;
  if (query.isPaused) return <Empty icon={mdiCloudOffOutline} title={t(words.offline)} text={t(notCached)} />;
  if (!query.error) return <Skeleton />;
  const retry = { label: t(words.retry), onPress: () => query.refetch() };
  return <Empty icon={mdiAlertCircleOutline} title={messageFor(query.error, t)} action={retry} />;
}

/** Above cached content whose reload failed. */
export function ReloadFailure({ query }: { query: QueryState }): ReactNode {
  const t = useTranslate();
  if (!query.error || query.isPaused || !hasContent(query)) return null;
  return (
    <Row inset spread>
      <ErrorText message={messageFor(query.error, t)} />
      <Button kind="text" label={t(words.retry)} onPress={() => query.refetch()} />
    </Row>
  );
}

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" kind="small" tone="accent">
      {message}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { alignItems: 'center', alignSelf: 'center', maxWidth: 420, paddingHorizontal: margin, paddingVertical: 48 },
  bone: { height: 12, borderRadius: 6, backgroundColor: colors.hairline },
}));
