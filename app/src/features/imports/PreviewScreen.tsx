import { confirmImport, correctImport, dateOrders, getImport, type ImportPreview } from '@coulisses/contract/imports';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { opportunityPhrases } from '@/features/opportunities/wording';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { Toggle } from '@/ui/form/ChoiceField';
import { Column, Hairline } from '@/ui/layout';
import { Loaded, PinnedBar, Screen } from '@/ui/Screen';
import { Headline } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { PreviewRow, RowSheet } from './PreviewRow';

const phrases = {
  ...opportunityPhrases,
  title: { en: 'Preview', fr: 'Aperçu' },
  ready: {
    en: '{ready, number} of {count, plural, one {# row} other {# rows}} ready',
    fr: '{ready, plural, one {# ligne prête} other {# lignes prêtes}} sur {count, number}',
  },
  advice: {
    en: 'Nothing is published yet. Tap a row to correct it or leave it out.',
    fr: 'Rien n’est encore publié. Touchez une ligne pour la corriger ou l’écarter.',
  },
  question: { en: 'Which date is {written}?', fr: 'À quelle date correspond {written} ?' },
  columns: { en: 'Columns not used: {names}', fr: 'Colonnes non reprises : {names}' },
  sheets: { en: 'Sheets with no “Title” column: {names}', fr: 'Feuilles sans colonne « Titre » : {names}' },
  keep: { en: 'Keep this address as a source', fr: 'Garder cette adresse comme source' },
  keepHint: {
    en: 'New listings there are then published without a preview.',
    fr: 'Ses nouvelles offres seront alors publiées sans aperçu.',
  },
  publish: {
    en: '{count, plural, one {Publish # opportunity} other {Publish # opportunities}}',
    fr: '{count, plural, one {Publier # offre} other {Publier # offres}}',
  },
  answerFirst: { en: 'Answer the question on dates first.', fr: 'Répondez d’abord à la question sur les dates.' },
  outcome: {
    en: '{published, number} published, {updated, number} updated, {skipped, number} skipped.',
    fr: 'Publiées : {published, number}. Mises à jour : {updated, number}. Écartées : {skipped, number}.',
  },
};

const Separator = (): ReactNode => <Hairline inset />;

export function PreviewScreen(): ReactNode {
  const query = useRead(getImport, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.title)} header="bare">
      <Loaded query={query}>{(preview) => <Preview preview={preview} />}</Loaded>
    </Screen>
  );
}

function Preview({ preview }: { preview: ImportPreview }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { id, orgId, name, url, rows, dateQuestion, dateOrder, ignoredColumns, ignoredSheets, outcome } = preview;
  const params = { id };
  const [choices, setChoices] = useState({ keep: false, isPublic: false });
  const [opened, setOpened] = useState<number>();
  const correct = useAction(correctImport);
  const confirm = useAction(confirmImport, (done) => {
    toast(t(phrases.outcome, done));
    router.dismissTo(`/organisations/${orgId}/opportunities`);
  });
  const ready = rows.filter(({ problem, leftOut }) => !problem && !leftOut).length;
  const unanswered = dateQuestion !== null && dateOrder === null;
  const openedRow = opened === undefined ? undefined : rows[opened];
  const question = dateQuestion ? t(phrases.question, { written: dateQuestion.written }) : '';
  const notes = [
    outcome ? '' : t(phrases.advice),
    ignoredColumns.length > 0 ? t(phrases.columns, { names: ignoredColumns.join(', ') }) : '',
    ignoredSheets.length > 0 ? t(phrases.sheets, { names: ignoredSheets.join(', ') }) : '',
  ];

  const header = (
    <Column inset gap={12}>
      <Headline eyebrow={name} title={t(phrases.ready, { ready, count: rows.length })} />
      <Text kind="small" tone="muted">
        {notes.filter(Boolean).join('\n')}
      </Text>
      {dateQuestion && !outcome && (
        <Column gap={8}>
          <Text kind="strong" tone={unanswered ? 'accent' : 'ink'}>
            {question}
          </Text>
          <Choices
            label={question}
            options={dateOrders.map((value) => ({ value, label: format.date(dateQuestion.readings[value]) }))}
            chosen={dateOrder}
            onPick={(order) => correct.run({ params, body: { dateOrder: order } })}
          />
        </Column>
      )}
      {!outcome && (
        <Column>
          {url !== null && (
            <Toggle
              label={t(phrases.keep)}
              hint={t(phrases.keepHint)}
              value={choices.keep}
              onChange={(keep) => setChoices({ ...choices, keep })}
            />
          )}
          <Toggle
            label={t(phrases.publicPage)}
            hint={t(phrases.publicPageHint)}
            value={choices.isPublic}
            onChange={(isPublic) => setChoices({ ...choices, isPublic })}
          />
        </Column>
      )}
      <Hairline />
    </Column>
  );

  return (
    <>
      <Column fill>
        <FlashList
          data={rows}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item }) => <PreviewRow row={item} onPress={() => setOpened(item.index)} />}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Column>
      <PinnedBar>
        {unanswered && (
          <Text kind="small" tone="muted">
            {t(phrases.answerFirst)}
          </Text>
        )}
        {outcome ? (
          <Text>{t(phrases.outcome, outcome)}</Text>
        ) : (
          <Button
            kind="filled"
            label={t(phrases.publish, { count: ready })}
            disabled={unanswered || correct.busy || (ready === 0 && !choices.keep)}
            busy={confirm.busy}
            onPress={() => confirm.run({ params, body: choices })}
          />
        )}
      </PinnedBar>
      {openedRow && (
        <RowSheet
          row={openedRow}
          onCorrect={(correction) => correct.run({ params, body: { row: { ...correction, index: openedRow.index } } })}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
