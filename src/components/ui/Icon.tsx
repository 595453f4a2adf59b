import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { FC } from 'react';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/themes';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible label. */
export const Icon: FC<Props> = ({
  name,
  size = 20,
  color = 'textTertiary',
}) => {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};
