import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { AppTextInput } from './AppTextInput';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export const SearchField: FC<Props> = props => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="search" />
      <AppTextInput
        {...props}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color="textTertiary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.control,
  },
  input: { paddingHorizontal: spacing.sm },
});
