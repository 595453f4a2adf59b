import { Children } from 'react';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { useLayoutSize } from '../../theme/useLayoutSize';

/** Two fields side by side, or stacked where they would not fit. */
export const FieldPair: FC<PropsWithChildren> = ({ children }) => {
  const { isNarrow } = useLayoutSize();
  return (
    <View style={[styles.pair, !isNarrow && styles.sideBySide]}>
      {Children.map(children, field => (
        <View style={!isNarrow && layout.fill}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
});
