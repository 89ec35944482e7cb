import type { Phrase } from '@coulisses/contract/core/language';
import type { ReactNode } from 'react';
import type { Translate } from '@/platform/language';
import { Chip } from './Chip';
import { Row } from './layout';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export function optionsFrom<Value extends string>(labels: Record<Value, Phrase>, t: Translate): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: t(labels[value]) }));
}

interface Props<Value extends string> {
  label: string;
  options: Option<Value>[];
  /** A list means that several can be chosen. */
  chosen: Value | Value[] | null | undefined;
  onPick(value: Value): void;
}

/** A few options, all in view. */
export function Choices<Value extends string>({ label, options, chosen, onPick }: Props<Value>): ReactNode {
  const several = Array.isArray(chosen);
  return (
    <Row wrap gap={6} role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, label }) => {
        const selected = several ? chosen.includes(value) : chosen === value;
        return (
          <Chip
            key={value}
            label={label}
            selected={selected}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={selected}
            onPress={() => onPick(value)}
          />
        );
      })}
    </Row>
  );
}
