import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { MIN_TOUCH_SIZE, radii } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  shape?: 'circle' | 'card';
  disabled?: boolean;
}

export const IconButton: FC<Props> = ({
  icon,
  color = 'text',
  background,
  shape = 'circle',
  ...pressableProps
}) => {
  const { colors } = useTheme();
  return (
    <AppPressable
      {...pressableProps}
      style={[
        styles.button,
        shape === 'card' && styles.card,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  card: { borderRadius: radii.control, boxShadow: shadows.card },
});
