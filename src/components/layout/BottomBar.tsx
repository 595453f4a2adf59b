import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { useBottomPadding } from './useBottomPadding';

export const BottomBar: FC<PropsWithChildren> = ({ children }) => {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={[layout.readableWidth, styles.content]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: spacing.lg },
});
