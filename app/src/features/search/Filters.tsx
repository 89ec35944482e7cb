import { type Field, fieldLabels } from '@coulisses/contract/fields';
import type { ContractType } from '@coulisses/contract/opportunities';
import { contractLabels } from '@coulisses/contract/rules/opportunity-wording';
import { maxRadiusKm, type Understood } from '@coulisses/contract/search-query';
import { type ReactNode, useState } from 'react';
import { opportunityPhrases } from '@/features/opportunities/wording';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { ChipBar } from '@/ui/Chip';
import { optionsFrom } from '@/ui/Choices';
import { CityPicker, useCityName } from '@/ui/pickers/CityPicker';
import { DatePicker } from '@/ui/pickers/DatePicker';
import { FilterChip, SetFilter } from '@/ui/pickers/FilterChip';
import { OptionPicker, type PickerProps } from '@/ui/pickers/OptionList';
import { TradePicker } from '@/ui/pickers/TradePicker';
import { words } from '@/ui/words';
import { type Search, takes } from './use-search';

const radii = [0, 10, 25, 50, 100, maxRadiusKm];

const phrases = {
  radius: { en: 'Radius', fr: 'Rayon' },
  around: { en: '+ {km} km', fr: '+ {km} km' },
  within: {
    en: '{km, plural, =0 {The city alone} other {Within # km}}',
    fr: '{km, plural, =0 {La ville seule} other {À moins de # km}}',
  },
  trades: {
    en: '{trade}{more, plural, =0 {} other { + #}}',
    fr: '{trade}{more, plural, =0 {} other { + #}}',
  },
  dates: { en: 'Dates', fr: 'Dates' },
  free: { en: 'Free {dates}', fr: 'Dispo {dates}' },
  firstDay: { en: 'Free from…', fr: 'Disponible du…' },
  lastDay: { en: 'From {date} to…', fr: 'Du {date} au…' },
};

interface Props {
  search: Search;
  understood: Understood | undefined;
}

/** The filters that are set come first, where a phone shows them. */
export function Filters({ search, understood }: Props): ReactNode {
  const t = useTranslate();
  const { kind, query, change } = search;
  const { field, contractType } = query;
  const chips = {
    cityId: <PlaceChips key="city" search={search} understood={understood} />,
    tradeId: <TradeChip key="trade" search={search} understood={understood} />,
    freeFrom: <DatesChip key="dates" search={search} />,
    field: (
      <FilterChip<Field>
        key="field"
        name={t(words.field)}
        shown={field && t(fieldLabels[field])}
        onChange={(field) => change({ field })}
        picker={(props) => <OptionPicker {...props} options={optionsFrom(fieldLabels, t)} />}
      />
    ),
    contractType: (
      <FilterChip<ContractType>
        key="contract"
        name={t(opportunityPhrases.contract)}
        shown={contractType && t(contractLabels[contractType])}
        onChange={(contractType) => change({ contractType })}
        picker={(props) => <OptionPicker {...props} options={optionsFrom(contractLabels, t)} />}
      />
    ),
  };
  const values = { ...query, cityId: query.cityId ?? understood?.place, tradeId: query.tradeId ?? understood?.trade };
  const names = (Object.keys(chips) as (keyof typeof chips)[]).filter((name) => takes(kind, name));
  const ordered = [...names.filter((name) => values[name]), ...names.filter((name) => !values[name])];
  return <ChipBar>{ordered.map((name) => chips[name])}</ChipBar>;
}

function PlaceChips({ search: { query, change, type }, understood }: Props): ReactNode {
  const t = useTranslate();
  const chosen = useCityName(query.cityId);
  const read = chosen ? undefined : understood?.place;
  const km = query.radiusKm ?? read?.radiusKm ?? 0;
  const options = radii.map((km) => ({ value: String(km), label: t(phrases.within, { km }) }));

  function changeCity(cityId: string | undefined): void {
    if (read) type(read.without);
    change({ cityId, radiusKm: undefined });
  }
  return (
    <>
      <FilterChip
        name={t(words.city)}
        shown={chosen ?? read?.city.name}
        onChange={changeCity}
        picker={(props) => <CityPicker {...props} />}
      />
      {(chosen ?? read) && (
        <FilterChip
          name={km > 0 ? t(phrases.around, { km }) : t(phrases.radius)}
          shown={undefined}
          onChange={(picked) => change({ radiusKm: Number(picked) })}
          picker={(props) => (
            <OptionPicker {...props} title={t(phrases.radius)} chosen={String(km)} options={options} />
          )}
        />
      )}
    </>
  );
}

function TradeChip({ search: { query, change, type }, understood }: Props): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const read = query.tradeId ? undefined : understood?.trade;
  if (read) {
    const [first = '', ...others] = read.tradeIds;
    const label = t(phrases.trades, { trade: format.trade(first), more: others.length });
    return <SetFilter label={label} onRemove={() => type(read.without)} />;
  }
  return (
    <FilterChip
      name={t(words.trade)}
      shown={query.tradeId && format.trade(query.tradeId)}
      onChange={(tradeId) => change({ tradeId })}
      picker={(props) => <TradePicker {...props} />}
    />
  );
}

function DatesChip({ search: { query, change } }: Pick<Props, 'search'>): ReactNode {
  const t = useTranslate();
  const dates = useFormat().dateRange(query.freeFrom ?? null, query.freeTo ?? null);
  return (
    <FilterChip
      name={t(phrases.dates)}
      shown={dates && t(phrases.free, { dates })}
      onChange={(period) => change({ freeFrom: period?.split('/')[0], freeTo: period?.split('/')[1] })}
      picker={(props) => <PeriodPicker {...props} />}
    />
  );
}

/** Two taps, in either order, give `first/last`. */
function PeriodPicker({ onPick, onClose }: PickerProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const [first, setFirst] = useState<string>();
  return (
    <DatePicker
      title={first ? t(phrases.lastDay, { date: format.date(first) }) : t(phrases.firstDay)}
      chosen={first}
      onPick={(day) => (first ? onPick([first, day].sort().join('/')) : setFirst(day))}
      onClose={onClose}
    />
  );
}
