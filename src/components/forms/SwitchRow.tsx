import type { ComponentProps, FC } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme/themes';
import { RowContent } from '../ui/RowContent';

interface Props extends Omit<ComponentProps<typeof RowContent>, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow: FC<Props> = ({ value, onChange, ...content }) => {
  const { colors } = useTheme();
  return (
    // The whole row is the touch target; screen readers use the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <Switch
          // Switch does not map `aria-label` to the native prop.
          accessibilityLabel={content.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.switchOn, false: colors.border }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.border}
          style={styles.switch}
        />
      </RowContent>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  // On iOS the default is 'flex-start', which overrides the row's alignment.
  switch: { alignSelf: 'center' },
});
