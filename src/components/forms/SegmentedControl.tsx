import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 2,
  },
});
