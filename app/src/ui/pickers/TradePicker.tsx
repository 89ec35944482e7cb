import { fieldLabels } from '@coulisses/contract/fields';
import { findTrades } from '@coulisses/contract/trades/catalogue';
import { mdiMagnify } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Empty } from '../states';
import { OptionList, type PickerProps } from './OptionList';

const phrases = {
  search: { en: 'Gaffer, DoP, stone carver…', fr: 'Chef op, régie, taille de pierre…' },
  none: { en: 'No trade by that name', fr: 'Aucun métier de ce nom' },
  advice: { en: 'Try a shorter or a broader word.', fr: 'Essayez un mot plus court ou plus général.' },
  manyFields: { en: 'Several fields', fr: 'Plusieurs domaines' },
};

export function TradePicker({ title, onClose, ...choice }: PickerProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const options = findTrades(typed).map(({ id, fields }) => ({
    value: id,
    label: format.trade(id),
    detail: fields.length > 3 ? t(phrases.manyFields) : fields.map((field) => t(fieldLabels[field])).join(', '),
  }));
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox autoFocus label={t(phrases.search)} value={typed} onChange={setTyped} />
      <OptionList
        {...choice}
        options={options}
        empty={<Empty icon={mdiMagnify} title={t(phrases.none)} text={t(phrases.advice)} />}
      />
    </Sheet>
  );
}
