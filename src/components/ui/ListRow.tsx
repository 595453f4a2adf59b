import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { RowContent } from './RowContent';
import { Spinner } from './Spinner';

interface Props {
  title: string;
  onPress: () => void;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  accent?: Accent;
  hasChevron?: boolean;
  /** When set, the row is an option of a single choice. */
  isSelected?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
}

export const ListRow: FC<Props> = ({
  onPress,
  value,
  hasChevron,
  isSelected,
  disabled,
  isBusy,
  ...content
}) => (
  <AppPressable
    label={[content.title, value].filter(Boolean).join(', ')}
    accessibilityHint={content.subtitle}
    role={isSelected === undefined ? 'button' : 'radio'}
    aria-checked={isSelected}
    aria-busy={isBusy}
    disabled={disabled}
    onPress={onPress}
  >
    <RowContent {...content}>
      <View style={styles.trailing}>
        {value !== undefined && (
          <AppText color="textSecondary" isNumeric>
            {value}
          </AppText>
        )}
        {isBusy && <Spinner />}
        {isSelected && (
          <Icon name="checkmark-circle" size={22} color="primary" />
        )}
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </View>
    </RowContent>
  </AppPressable>
);

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
