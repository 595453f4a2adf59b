import type { ComponentProps, FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from './AppPressable';
import { Pill } from './Pill';

interface Props extends ComponentProps<typeof Pill> {
  label: string;
  onPress: () => void;
  /** A radio chip reports `isHighlighted` as its checked state. */
  role?: 'button' | 'radio';
}

export const Chip: FC<Props> = ({
  label,
  onPress,
  role = 'button',
  ...pillProps
}) => (
  <AppPressable
    label={label}
    role={role}
    aria-checked={role === 'radio' ? pillProps.isHighlighted : undefined}
    onPress={onPress}
    style={styles.chip}
  >
    <Pill {...pillProps} />
  </AppPressable>
);

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
