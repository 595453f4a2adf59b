import type { FC, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { typography } from '../../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export const AppTextInput: FC<AppTextInputProps> = ({
  label,
  style,
  ...inputProps
}) => {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        typography.input,
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // Longer text scrolls inside the field, which keeps the cursor above the keyboard.
  multiline: {
    minHeight: 104,
    maxHeight: 168,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
