import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; dotColor?: string }[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export const ChipChoice = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View>
    <AppText variant="label" color="textSecondary">
      {label}
    </AppText>
    <View role="radiogroup" aria-label={label} style={layout.chipRow}>
      {[
        { value: undefined, label: 'All', dotColor: undefined },
        ...options,
      ].map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={`${label}: ${option.label}`}
          text={option.label}
          dotColor={option.dotColor}
          isHighlighted={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </View>
);
