import { importTooLarge, maxImportBytes, previewAddress, previewFile } from '@coulisses/contract/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { sendFile } from '@/platform/api/upload';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { FileButton } from '@/ui/FileButton';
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
        <FileButton
          hint={t(phrases.formats)}
          maxBytes={maxImportBytes}
          tooLarge={importTooLarge}
          send={(file, onProgress) =>
            sendFile(previewFile, { params, query: { name: file.name } }, file, onProgress).then(openPreview)
          }
        />
        <Sources orgId={params.id} />
      </Body>
    </Screen>
  );
}
