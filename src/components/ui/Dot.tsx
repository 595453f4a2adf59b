import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/spacing';

interface Props {
  color: string;
}

export const Dot: FC<Props> = ({ color }) => (
  <View style={[styles.dot, { backgroundColor: color }]} />
);

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
