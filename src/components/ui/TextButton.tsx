import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export const TextButton: FC<Props> = ({
  label,
  onPress,
  color = 'primary',
}) => (
  <AppPressable label={label} onPress={onPress} style={styles.button}>
    <AppText variant="bodyStrong" color={color}>
      {label}
    </AppText>
  </AppPressable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
