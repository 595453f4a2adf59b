import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  accent: Accent;
  size?: number;
}

export const IconCircle: FC<Props> = ({ icon, accent, size = 32 }) => {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tints[accent] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
