import type { ReactNode } from 'react';
import type { Option } from './Choices';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { touchTarget, useColors } from './theme';

interface Props<Value extends string> {
  options: Option<Value>[];
  chosen: Value;
  onPick(value: Value): void;
}

/** Switches between a few views of one screen. */
export function Segments<Value extends string>({ options, chosen, onPick }: Props<Value>): ReactNode {
  const { ink } = useColors();
  return (
    <Row inset wrap gap={20} role="tablist">
      {options.map(({ value, label }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onPick(value)}
          style={{
            minHeight: touchTarget,
            justifyContent: 'center',
            borderBottomWidth: 2,
            borderColor: value === chosen ? ink : 'transparent',
          }}
        >
          <Text kind="strong" tone={value === chosen ? 'ink' : 'muted'}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
