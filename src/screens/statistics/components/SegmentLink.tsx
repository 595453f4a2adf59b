import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import { layout } from '../../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/themes';
import type { Segment } from '../../../types/list';

interface Props {
  segment: Segment;
  title: string;
  subtitle?: string;
}

/** A note under a chart that opens the domains it describes. */
export const SegmentLink: FC<Props> = ({ segment, title, subtitle = '' }) => {
  const { colors } = useTheme();
  const openFilteredList = useOpenFilteredList();
  return (
    <AppPressable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => openFilteredList(segment.filter)}
      style={[
        layout.row,
        styles.link,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" color="textSecondary" isNumeric>
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
