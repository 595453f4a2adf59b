import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/themes';

interface Props {
  color?: ColorName;
  size?: number;
}

// iOS accepts no numeric size, so the small indicator is scaled instead.
const NATIVE_SIZE = 20;

export const Spinner: FC<Props> = ({
  color = 'primary',
  size = NATIVE_SIZE,
}) => {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-hidden
      color={colors[color]}
      style={{
        width: size,
        height: size,
        transform: [{ scale: size / NATIVE_SIZE }],
      }}
    />
  );
};
