import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  value: string | null;
  onPress: () => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
}

/** A field whose value is chosen in a picker. */
export const SelectField: FC<Props> = ({
  value,
  onPress,
  onClear,
  placeholder = 'Not set',
  icon = 'chevron-down',
  leading,
  ...fieldProps
}) => {
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame {...fieldProps}>
      <AppPressable
        label={`${fieldProps.label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[layout.row, styles.button, isClearable && styles.clearable]}
      >
        {leading}
        <AppText
          variant="input"
          color={value === null ? 'textTertiary' : 'text'}
          numberOfLines={2}
          style={layout.fill}
        >
          {value ?? placeholder}
        </AppText>
        {!isClearable && <Icon name={icon} size={18} />}
      </AppPressable>
      {isClearable && (
        <IconButton
          label={`Clear ${fieldProps.label.toLowerCase()}`}
          icon="close-circle"
          color="textTertiary"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  clearable: { paddingRight: 0 },
});
