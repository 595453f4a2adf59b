import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import type { ToastContent } from '../../utils/toast';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { TextButton } from '../ui/TextButton';

/** The content is absent until the first toast is displayed. */
interface Props extends Partial<ToastContent> {
  isVisible: boolean;
  onHide: () => void;
}

const APPEARANCE: Record<
  ToastContent['kind'],
  { icon: IconName; accent: Accent }
> = {
  success: { icon: 'checkmark', accent: 'primary' },
  warning: { icon: 'warning', accent: 'warning' },
  error: { icon: 'alert-circle', accent: 'danger' },
};

export const ToastCard: FC<Props> = ({
  kind,
  message,
  detail,
  action,
  isVisible,
  onHide,
}) => {
  const { colors, isDark } = useTheme();
  const { isStacked } = useLayoutSize();
  if (!kind) {
    return null;
  }
  const handleAction = (): void => {
    onHide();
    action?.onPress();
  };

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        !isVisible && styles.hidden,
        {
          backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {!isStacked && <IconCircle {...APPEARANCE[kind]} />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && isVisible && (
        <TextButton label={action.label} onPress={handleAction} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  hidden: { pointerEvents: 'none' },
});
