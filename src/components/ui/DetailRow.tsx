import type { FC } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
}

export const DetailRow: FC<Props> = ({ label, value, color }) => (
  <View accessible style={layout.splitRow}>
    <AppText color="textSecondary">{label}</AppText>
    <AppText variant="bodyStrong" color={color} numberOfLines={3} isNumeric>
      {value}
    </AppText>
  </View>
);
