import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import type { IconName } from '../../../../components/ui/Icon';
import type { ColorName } from '../../../../theme/colors';
import { radii, spacing } from '../../../../theme/spacing';
import { useTheme } from '../../../../theme/themes';

export interface SwipeAction {
  label: string;
  icon: IconName;
  background: ColorName;
  onPress: () => void;
}

export const SwipeButton: FC<SwipeAction> = ({
  label,
  icon,
  background,
  onPress,
}) => {
  const { colors } = useTheme();
  return (
    // React Native's own Pressable conflicts with the swipe gesture.
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={22} color="onFill" />
      <AppText variant="label" color="onFill">
        {label}
      </AppText>
    </Pressable>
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
