import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface Props {
  label: string;
  /** Singular, for example "year". */
  unit: string;
  /** From 1 to `maxValue`. */
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export const Stepper: FC<Props> = ({
  label,
  unit,
  value,
  maxValue,
  onChange,
}) => (
  <View style={layout.splitRow}>
    <AppText variant="bodyStrong">{label}</AppText>
    <View style={layout.row}>
      <IconButton
        label={`One ${unit} less`}
        icon="remove"
        color="primary"
        background="surfaceVariant"
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="cardTitle"
        align="center"
        isNumeric
        style={styles.value}
      >
        {formatCount(value, unit)}
      </AppText>
      <IconButton
        label={`One ${unit} more`}
        icon="add"
        color="primary"
        background="surfaceVariant"
        disabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  value: { minWidth: 68 },
});
