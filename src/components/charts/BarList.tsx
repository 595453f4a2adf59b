import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { HorizontalBar } from './HorizontalBar';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  /** `valueText` with its unit, for screen readers. */
  accessibilityValueText: string;
  color: ColorName;
  onPress: () => void;
}

interface Props {
  bars: Bar[];
}

export const getMaxValue = (bars: Bar[]): number =>
  Math.max(...bars.map(bar => bar.value)) || 1;

export const BarList: FC<Props> = ({ bars }) => {
  const { isStacked } = useLayoutSize();
  const maxValue = getMaxValue(bars);
  return (
    <View style={styles.list}>
      {bars.map((bar, index) => (
        <AppPressable
          key={index}
          label={`${bar.label}, ${bar.accessibilityValueText}`}
          onPress={bar.onPress}
          style={styles.item}
        >
          <View style={isStacked ? layout.splitRow : layout.row}>
            <AppText numberOfLines={2} style={!isStacked && layout.fill}>
              {bar.label}
            </AppText>
            <AppText variant="bodyStrong" isNumeric>
              {bar.valueText}
            </AppText>
          </View>
          <HorizontalBar fraction={bar.value / maxValue} color={bar.color} />
        </AppPressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { marginTop: -spacing.xs },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
