import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { getMaxValue } from './BarList';
import type { Bar } from './BarList';

export interface Column extends Bar {
  /** Replaces the initial of `label` on the axis. */
  axisIcon?: IconName;
}

interface Props {
  columns: Column[];
}

const MAX_COLUMN_HEIGHT = 96;

export const ColumnChart: FC<Props> = ({ columns }) => {
  const { colors } = useTheme();
  const maxValue = getMaxValue(columns);
  return (
    <View style={styles.chart}>
      {columns.map(
        ({
          label,
          value,
          valueText,
          accessibilityValueText,
          color,
          axisIcon,
          onPress,
        }) => (
          <AppPressable
            key={label}
            label={`${label}, ${accessibilityValueText}`}
            onPress={onPress}
            style={styles.item}
          >
            {value > 0 && (
              <AppText variant="caption" color="textSecondary" isNumeric>
                {valueText}
              </AppText>
            )}
            <View
              style={[
                styles.column,
                {
                  height: (value / maxValue) * MAX_COLUMN_HEIGHT,
                  backgroundColor: colors[color],
                },
              ]}
            />
            <View style={styles.axisLabel}>
              {axisIcon ? (
                <Icon name={axisIcon} size={14} color={color} />
              ) : (
                <AppText variant="caption" color="textTertiary">
                  {label[0]}
                </AppText>
              )}
            </View>
          </AppPressable>
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  column: { width: '68%', minHeight: 2, borderRadius: 5 },
  axisLabel: { minHeight: 20, justifyContent: 'center' },
});
