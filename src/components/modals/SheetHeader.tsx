import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { OverlayTitle } from './OverlayTitle';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onClose: () => void;
}

export const SheetHeader: FC<Props> = ({
  title,
  subtitle,
  action,
  onClose,
}) => {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <OverlayTitle title={title} />
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {action ?? (
          <IconButton
            label="Close"
            icon="close"
            color="textSecondary"
            background="surfaceVariant"
            onPress={onClose}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.round,
  },
});
