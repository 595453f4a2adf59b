import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { formatInteger } from '../../utils/formatNumber';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface Props {
  text: string;
  isHighlighted?: boolean;
  dotColor?: string;
  count?: number;
  countColor?: ColorName;
  trailingIcon?: IconName;
}

/** The appearance of a chip. With its margins it is as tall as a touch target. */
export const Pill: FC<Props> = ({
  text,
  isHighlighted,
  dotColor,
  count,
  countColor = 'text',
  trailingIcon,
}) => {
  const { colors } = useTheme();
  const color = isHighlighted ? 'onPrimary' : 'text';
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: isHighlighted
            ? colors.primary
            : colors.surfaceVariant,
        },
      ]}
    >
      {dotColor !== undefined && (
        <Dot color={isHighlighted ? colors.onPrimary : dotColor} />
      )}
      <AppText
        variant="label"
        color={color}
        numberOfLines={2}
        style={layout.shrink}
      >
        {text}
      </AppText>
      {count !== undefined && (
        <AppText
          variant="label"
          color={isHighlighted ? color : countColor}
          isNumeric
        >
          {formatInteger(count)}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
});
