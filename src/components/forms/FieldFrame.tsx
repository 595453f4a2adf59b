import { useEffect } from 'react';
import type { FC, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppText } from '../ui/AppText';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  error?: string;
  hint?: string;
}

interface Props extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and error message that every field has. */
export const FieldFrame: FC<Props> = ({
  label,
  isRequired,
  error,
  hint,
  isFocused,
  children,
}) => {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const message = error ?? hint;

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {isRequired ? `${label} *` : label}
      </AppText>
      <View
        style={[
          styles.box,
          { borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {children}
      </View>
      {message !== undefined && (
        <AppText variant="secondary" color={error ? 'danger' : 'textTertiary'}>
          {message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
