import type { listApplicants } from '@coulisses/contract/applications';
import type { QueryInput } from '@coulisses/contract/core/endpoint';
import { type ApplicationStatus, statusLabelsForAdmin } from '@coulisses/contract/rules/application-status';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Chip, ChipBar } from '@/ui/Chip';
import { optionsFrom } from '@/ui/Choices';
import { CityPicker, useCityName } from '@/ui/pickers/CityPicker';
import { FilterChip } from '@/ui/pickers/FilterChip';
import { OptionPicker } from '@/ui/pickers/OptionList';
import { TradePicker } from '@/ui/pickers/TradePicker';
import { words } from '@/ui/words';

export type Filters = Omit<QueryInput<typeof listApplicants>, 'cursor'>;

const onlyLabels = {
  free: { en: 'Free on the dates', fr: 'Libres aux dates' },
  document: { en: 'With a CV', fr: 'Avec un CV' },
  noted: { en: 'With a private note', fr: 'Avec une note privée' },
};

interface Props {
  filters: Filters;
  /** Whether the opportunity has work dates. */
  dated: boolean;
  onChange(filters: Filters): void;
}

export function ApplicantFilters({ filters, dated, onChange }: Props): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { status, only, tradeId, cityId } = filters;
  const change = (changes: Filters): void => onChange({ ...filters, ...changes });
  return (
    <ChipBar>
      <FilterChip<ApplicationStatus>
        name={t(words.status)}
        shown={status && t(statusLabelsForAdmin[status])}
        onChange={(status) => change({ status })}
        picker={(props) => <OptionPicker {...props} options={optionsFrom(statusLabelsForAdmin, t)} />}
      />
      {optionsFrom(onlyLabels, t)
        .filter(({ value }) => dated || value !== 'free')
        .map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === only}
            aria-pressed={value === only}
            onPress={() => change({ only: value === only ? undefined : value })}
          />
        ))}
      <FilterChip
        name={t(words.trade)}
        shown={tradeId && format.trade(tradeId)}
        onChange={(tradeId) => change({ tradeId })}
        picker={(props) => <TradePicker {...props} />}
      />
      <FilterChip
        name={t(words.city)}
        shown={useCityName(cityId)}
        onChange={(cityId) => change({ cityId })}
        picker={(props) => <CityPicker {...props} />}
      />
    </ChipBar>
  );
}
