import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable';
import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import type { Statistics } from '../../../rules/statistics/computeStatistics';
import type { Accent } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { shadows } from '../../../theme/shadows';
import { radii, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import type { Segment } from '../../../types/list';
import { formatInteger } from '../../../utils/formatNumber';

interface Props {
  summary: Statistics['summary'];
}

interface TileProps {
  segment: Segment;
  icon: IconName;
  accent: Accent;
  /** How many tiles share a row where there is room. */
  columnCount: 2 | 3;
}

const Tile: FC<TileProps> = ({ segment, icon, accent, columnCount }) => {
  const { colors } = useTheme();
  const { isNarrow, isStacked } = useLayoutSize();
  const openFilteredList = useOpenFilteredList();
  const countText = formatInteger(segment.count);
  return (
    <AppPressable
      label={`${segment.label}, ${countText}`}
      onPress={() => openFilteredList(segment.filter)}
      style={[
        styles.tile,
        columnCount === 3 && !isNarrow ? styles.third : styles.half,
        isStacked && styles.full,
        { backgroundColor: colors.surface, borderLeftColor: colors[accent] },
      ]}
    >
      <IconCircle icon={icon} accent={accent} />
      <View style={layout.shrink}>
        <AppText variant="figure" isNumeric>
          {countText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {segment.label}
        </AppText>
      </View>
    </AppPressable>
  );
};

export const SummaryTiles: FC<Props> = ({ summary }) => (
  <View style={styles.tiles}>
    <Tile
      segment={summary.total}
      icon="globe-outline"
      accent="primary"
      columnCount={3}
    />
    <Tile
      segment={summary.expiringSoon}
      icon="time"
      accent="warning"
      columnCount={3}
    />
    <Tile
      segment={summary.expired}
      icon="alert-circle"
      accent="danger"
      columnCount={3}
    />
    <Tile
      segment={summary.autoRenew}
      icon="sync"
      accent="blue"
      columnCount={2}
    />
    <Tile
      segment={summary.whoisPrivacy}
      icon="shield-checkmark"
      accent="indigo"
      columnCount={2}
    />
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: 0,
    borderLeftWidth: 4,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%', flexDirection: 'row', alignItems: 'center' },
  full: { flexBasis: '100%' },
});
