import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Spinner } from './Spinner';

type Variant = 'primary' | 'tinted' | 'outlined' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  tinted: 'primary',
  outlined: 'text',
  danger: 'onFill',
};

export const Button: FC<Props> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
}) => {
  const { colors, tints } = useTheme();
  const variantStyles: Record<Variant, ViewStyle> = {
    primary: { backgroundColor: colors.primary },
    tinted: { backgroundColor: tints.primary },
    outlined: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    },
    danger: { backgroundColor: colors.dangerFill },
  };
  const color = LABEL_COLORS[variant];

  return (
    <AppPressable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[layout.row, styles.button, variantStyles[variant]]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant="cardTitle"
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
