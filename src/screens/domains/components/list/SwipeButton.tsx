import type { FC } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import type { IconName } from '../../../../components/ui/Icon';
import type { ColorName } from '../../../../theme/colors';
import { radii, spacing } from '../../../../theme/spacing';
import { useTheme } from '../../../../theme/themes';
import { RowPressable } from './RowPressable';

export interface SwipeAction {
  label: string;
  icon: IconName;
  background: ColorName;
  onPress: () => void;
}

// Above this scale the label exceeds the button's fixed width, so a larger icon replaces it.
const MAX_LABEL_FONT_SCALE = 1.2;

export const SwipeButton: FC<SwipeAction> = ({
  label,
  icon,
  background,
  onPress,
}) => {
  const { colors } = useTheme();
  const hasLabel = useWindowDimensions().fontScale <= MAX_LABEL_FONT_SCALE;
  return (
    <RowPressable
      label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={hasLabel ? 22 : 36} color="onFill" />
      {hasLabel && (
        <AppText variant="label" color="onFill">
          {label}
        </AppText>
      )}
    </RowPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  pressed: { opacity: 0.7 },
});
