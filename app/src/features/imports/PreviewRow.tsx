import { fieldLabels } from '@coulisses/contract/fields';
import { type Correction, type Guessable, guessables, type ImportRow } from '@coulisses/contract/imports';
import { contractLabels } from '@coulisses/contract/rules/opportunity-wording';
import { mdiAlertCircleOutline, mdiChevronRight } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { ListingSummary } from '@/features/opportunities/OpportunityRow';
import { opportunityPhrases } from '@/features/opportunities/wording';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { optionsFrom } from '@/ui/Choices';
import { Toggle } from '@/ui/form/ChoiceField';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { CityPicker } from '@/ui/pickers/CityPicker';
import { OptionPicker, type PickerProps } from '@/ui/pickers/OptionList';
import { TradePicker } from '@/ui/pickers/TradePicker';
import { Sheet } from '@/ui/Sheet';
import { Status } from '@/ui/Status';
import { ErrorText } from '@/ui/states';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { words } from '@/ui/words';

const phrases = {
  unreadable: { en: 'Will not be published', fr: 'Ne sera pas publiée' },
  leftOut: { en: 'Left out', fr: 'Écartée' },
  leaveOut: { en: 'Leave this row out', fr: 'Écarter cette ligne' },
  updates: { en: 'Updates an open listing', fr: 'Met à jour une offre ouverte' },
  guessed: { en: 'Guessed: {names}', fr: 'Déduit : {names}' },
  guess: { en: 'guessed', fr: 'déduit' },
  unstated: { en: 'Not stated', fr: 'Non précisé' },
};

const names = {
  field: words.field,
  tradeId: words.trade,
  contractType: opportunityPhrases.contract,
  cityId: words.city,
};

export function PreviewRow({ row, onPress }: { row: ImportRow; onPress(): void }): ReactNode {
  const t = useTranslate();
  const { label, title, city, closesAt, problem, leftOut, updates, guessed } = row;
  const guesses = guessed.map((name) => t(names[name]).toLowerCase()).join(', ');
  return (
    <Tappable onPress={onPress} style={{ gap: 4, paddingVertical: 14, paddingHorizontal: margin }}>
      {city && closesAt && !problem && !leftOut ? (
        <ListingSummary
          listing={{
            ...row,
            city,
            closesAt,
            organisation: null,
            source: null,
            status: 'open',
            acceptsApplications: true,
          }}
          aside={
            <Text kind="small" tone="muted">
              {dotted(updates && t(phrases.updates), guesses && t(phrases.guessed, { names: guesses }))}
            </Text>
          }
        />
      ) : (
        <>
          <Status
            icon={leftOut ? undefined : mdiAlertCircleOutline}
            tone={leftOut ? 'muted' : 'accent'}
            label={dotted(label, t(leftOut ? phrases.leftOut : phrases.unreadable))}
          />
          {title !== '' && (
            <Text kind="name" tone="muted">
              {title}
            </Text>
          )}
          {problem !== undefined && <Text>{problem}</Text>}
        </>
      )}
    </Tappable>
  );
}

interface SheetProps {
  row: ImportRow;
  onCorrect(correction: Correction): void;
  onClose(): void;
}

export function RowSheet({ row, onCorrect, onClose }: SheetProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const [picking, setPicking] = useState<Guessable>();
  const shown = {
    field: t(fieldLabels[row.field]),
    tradeId: row.tradeId && format.trade(row.tradeId),
    contractType: row.contractType && t(contractLabels[row.contractType]),
    cityId: row.city?.name,
  };

  function pickerFor(name: Guessable): ReactNode {
    const props: PickerProps = {
      title: t(names[name]),
      chosen: name === 'cityId' ? row.city?.id : row[name],
      onClose: () => setPicking(undefined),
      onPick(value) {
        setPicking(undefined);
        onCorrect({ [name]: value });
      },
    };
    if (name === 'cityId') return <CityPicker {...props} />;
    if (name === 'tradeId') return <TradePicker {...props} />;
    return (
      <OptionPicker
        {...props}
        options={name === 'field' ? optionsFrom(fieldLabels, t) : optionsFrom(contractLabels, t)}
      />
    );
  }

  return (
    <Sheet title={row.label} onClose={onClose}>
      <ScrollView>
        <Column inset gap={4}>
          <Text kind="name">{row.title}</Text>
          <ErrorText message={row.problem} />
          {guessables.map((name) => (
            <ListRow
              key={name}
              title={shown[name] ?? t(phrases.unstated)}
              detail={dotted(t(names[name]), row.guessed.includes(name) && t(phrases.guess))}
              end={<Icon path={mdiChevronRight} tone="muted" />}
              onPress={() => setPicking(name)}
            />
          ))}
          <Toggle label={t(phrases.leaveOut)} value={row.leftOut} onChange={(leftOut) => onCorrect({ leftOut })} />
          <Hairline />
          <Text style={{ paddingVertical: 12 }}>
            {[row.description, row.requirements].filter(Boolean).join('\n\n')}
          </Text>
        </Column>
      </ScrollView>
      {picking && pickerFor(picking)}
    </Sheet>
  );
}
