import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
}

const BAR_HEIGHT = 8;

export const HorizontalBar: FC<Props> = ({
  fraction,
  color,
  trackColor = 'surfaceVariant',
}) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      {fraction > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${fraction * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
});
