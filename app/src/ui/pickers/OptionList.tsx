import { mdiCheck } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Option } from '../Choices';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

/** What every picker is given. It is shown while it is rendered. */
export interface PickerProps<Value extends string = string> {
  title: string;
  chosen?: Value | null;
  onPick(value: Value): void;
  onClose(): void;
}

interface ListProps<Value extends string> extends Pick<PickerProps<Value>, 'chosen' | 'onPick'> {
  options: Option<Value>[];
  empty?: ReactElement;
}

export function OptionList<Value extends string>({ options, chosen, onPick, empty }: ListProps<Value>): ReactNode {
  return (
    <FlatList
      data={options}
      keyExtractor={({ value }) => value}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <ListRow
          inset
          title={item.label}
          detail={item.detail}
          end={item.value === chosen && <Icon path={mdiCheck} tone="accent" />}
          onPress={() => onPick(item.value)}
        />
      )}
    />
  );
}

export function OptionPicker<Value extends string>({
  title,
  onClose,
  ...list
}: PickerProps<Value> & { options: Option<Value>[] }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...list} />
    </Sheet>
  );
}
