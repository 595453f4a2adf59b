import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { Chip } from '../ui/Chip';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export const ChipRadioGroup = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={layout.chipRow}>
    {options.map(option => (
      <Chip
        key={option}
        role="radio"
        label={option}
        text={option}
        isHighlighted={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);
