import type { ComponentProps, FC } from 'react';
import { Pressable, Switch } from 'react-native';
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
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.switchOn, false: colors.border }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.border}
        />
      </RowContent>
    </Pressable>
  );
};
