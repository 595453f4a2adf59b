import type { FC, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';
import { HeaderBackground } from './HeaderBackground';

interface Props {
  title: string;
  subtitle?: string;
  onBack: () => void;
  backLabel?: 'Back' | 'Cancel';
  actions?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
}

export const StackHeader: FC<Props> = ({
  title,
  subtitle,
  onBack,
  backLabel = 'Back',
  actions,
  children,
}) => {
  const { colors } = useTheme();
  const { isStacked } = useLayoutSize();
  const insets = useSafeAreaInsets();
  const isTitleBelowButtons = isStacked && actions !== undefined;

  const heading = (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="header"
        color="onFill"
        align="center"
        numberOfLines={2}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="secondary"
          color="onFill"
          align="center"
          numberOfLines={1}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + spacing.xs,
          backgroundColor: colors.headerEnd,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <HeaderBackground />
      <View style={[layout.readableWidth, styles.bar]}>
        <View style={styles.side}>
          {backLabel === 'Cancel' && !isStacked ? (
            <View style={styles.textButton}>
              <TextButton label={backLabel} color="onFill" onPress={onBack} />
            </View>
          ) : (
            <IconButton
              label={backLabel}
              icon={backLabel === 'Back' ? 'chevron-back' : 'close'}
              color="onFill"
              onPress={onBack}
            />
          )}
        </View>
        {actions !== undefined && <View style={styles.spacer} />}
        {!isTitleBelowButtons && heading}
        <View
          style={[
            styles.side,
            styles.actions,
            actions !== undefined && styles.wideSide,
          ]}
        >
          {actions}
        </View>
      </View>
      {isTitleBelowButtons && heading}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center' },
  // Both sides grow equally, which centres any title that leaves room to spare.
  side: { flexGrow: 1, flexBasis: 44, flexDirection: 'row' },
  wideSide: { flexBasis: 88 },
  // Grows before the sides do, up to the difference between their widths.
  spacer: { flexGrow: 100, maxWidth: 44 },
  actions: { justifyContent: 'flex-end' },
  textButton: { paddingLeft: spacing.md },
  heading: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
