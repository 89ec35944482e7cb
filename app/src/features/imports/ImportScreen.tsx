import { importTooLarge, maxImportBytes, previewAddress, previewFile } from '@coulisses/contract/imports';
import { mdiFileImportOutline } from '@mdi/js';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { messageFor } from '@/platform/api/api-error';
import { sendFile } from '@/platform/api/upload';
import { useTranslate } from '@/platform/language';
import { pickFile } from '@/platform/native/pick-file';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { TextField, webAddressInput } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column, Hairline } from '@/ui/layout';
import { Body, Screen } from '@/ui/Screen';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Sources } from './Sources';

const phrases = {
  title: { en: 'Import opportunities', fr: 'Importer des offres' },
  promise: {
    en: 'You see every row before anything is published.',
    fr: 'Vous relisez chaque ligne avant toute publication.',
  },
  address: { en: 'Address of a feed or a job page', fr: 'Adresse d’un flux ou d’une offre' },
  read: { en: 'Read this address', fr: 'Lire cette adresse' },
  choose: { en: 'Choose a file', fr: 'Choisir un fichier' },
  reading: { en: 'Reading the file', fr: 'Lecture du fichier' },
  formats: {
    en: 'Excel, CSV, RSS or Atom, up to 5 MB. A spreadsheet needs a “Title” column, and may have Description, City, Contract, Deadline and Pay.',
    fr: 'Excel, CSV, RSS ou Atom, jusqu’à 5 Mo. Un tableur doit avoir une colonne « Titre », et peut avoir Description, Ville, Contrat, Date limite et Rémunération.',
  },
};

const openPreview = ({ id }: { id: string }): void => router.push(`/imports/${id}`);

export function ImportScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const form = useForm(previewAddress, { params, defaults: { url: '' }, onSaved: openPreview });
  return (
    <Screen title={t(phrases.title)}>
      <Body>
        <Text tone="muted">{t(phrases.promise)}</Text>
        <Column gap={8}>
          <TextField form={form} name="url" label={t(phrases.address)} {...webAddressInput} />
          <ErrorText message={form.failure} />
          <Button label={t(phrases.read)} busy={form.busy} onPress={form.submit} />
        </Column>
        <Hairline />
        <FromFile orgId={params.id} />
        <Sources orgId={params.id} />
      </Body>
    </Screen>
  );
}

function FromFile({ orgId }: { orgId: string }): ReactNode {
  const t = useTranslate();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();

  async function choose(): Promise<void> {
    setFailure(undefined);
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > maxImportBytes) return setFailure(t(importTooLarge.message));
      setProgress(0);
      openPreview(
        await sendFile(previewFile, { params: { id: orgId }, query: { name: file.name } }, file, setProgress),
      );
    } catch (error) {
      setFailure(messageFor(error, t));
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <Column gap={8}>
      <Button
        kind="filled"
        icon={mdiFileImportOutline}
        label={t(phrases.choose)}
        busy={progress !== undefined}
        onPress={choose}
      />
      {progress !== undefined && (
        <View style={{ height: 4 }}>
          <ProgressBar aria-label={t(phrases.reading)} progress={progress} />
        </View>
      )}
      <ErrorText message={failure} />
      <Text kind="small" tone="muted">
        {t(phrases.formats)}
      </Text>
    </Column>
  );
}
