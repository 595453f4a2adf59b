import { useState } from 'react';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  unit?: string;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  isRequired,
  error,
  hint,
  unit,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      isFocused={isFocused}
    >
      <AppTextInput
        {...inputProps}
        label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {unit !== undefined && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.trailing}
        >
          {unit}
        </AppText>
      )}
      {error !== undefined && !inputProps.multiline && (
        <View style={styles.trailing}>
          <Icon name="alert-circle" color="danger" />
        </View>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  trailing: { marginRight: spacing.md },
});
