import { getCity, listCities } from '@coulisses/contract/cities';
import { mdiMapMarkerOutline } from '@mdi/js';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { keyOf, useRead } from '@/platform/api/hooks';
import { deviceCountry, useTranslate } from '@/platform/language';
import { useOptionalMe } from '@/platform/session/use-me';
import { useDebounced } from '@/platform/use-debounced';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Empty, Placeholder } from '../states';
import { OptionList, type PickerProps } from './OptionList';

const phrases = {
  search: { en: 'Name of the city', fr: 'Nom de la ville' },
  start: { en: 'Type the first letters', fr: 'Saisissez les premières lettres' },
  none: { en: 'No city by that name', fr: 'Aucune ville de ce nom' },
  advice: {
    en: 'For a small village, choose the nearest town.',
    fr: 'Pour un petit village, choisissez la ville la plus proche.',
  },
};

export function useCityName(id: string | null | undefined): string | undefined {
  const city = useRead(getCity, {
    params: { id: id ?? '' },
    enabled: Boolean(id),
    staleTime: Number.POSITIVE_INFINITY,
  });
  return id ? (city.data?.name ?? '…') : undefined;
}

export function CityPicker({ title, chosen, onPick, onClose }: PickerProps): ReactNode {
  const t = useTranslate();
  const cache = useQueryClient();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const country = useOptionalMe()?.profile?.countryCode ?? deviceCountry();
  const enabled = q.length > 1;
  const found = useRead(listCities, { query: { q, country }, enabled, keepPrevious: true });
  const cities = (enabled && found.data?.items) || [];

  function pick(id: string): void {
    cache.setQueryData(
      keyOf(getCity, { params: { id } }),
      cities.find((city) => city.id === id),
    );
    onPick(id);
  }

  const options = cities.map(({ id, name, region, country }) => ({
    value: id,
    label: name,
    detail: [region, country].filter(Boolean).join(', '),
  }));
  const advice = (
    <Empty icon={mdiMapMarkerOutline} title={t(enabled ? phrases.none : phrases.start)} text={t(phrases.advice)} />
  );
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox autoFocus label={t(phrases.search)} value={typed} onChange={setTyped} />
      <OptionList
        options={options}
        chosen={chosen}
        onPick={pick}
        empty={enabled && !found.data ? <Placeholder query={found} /> : advice}
      />
    </Sheet>
  );
}
