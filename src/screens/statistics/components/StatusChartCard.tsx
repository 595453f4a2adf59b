import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Donut } from '../../../components/charts/Donut';
import { AppPressable } from '../../../components/ui/AppPressable';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Dot } from '../../../components/ui/Dot';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import { selectStatusSummary } from '../../../state/selectors/statusSelectors';
import { STATUS_COLORS } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/spacing';
import { STATUSES } from '../../../types/status';
import { formatCount, formatInteger } from '../../../utils/formatNumber';

interface Props {
  domainCount: number;
}

export const StatusChartCard: FC<Props> = ({ domainCount }) => {
  const openFilteredList = useOpenFilteredList();
  const { counts } = useFocusedSelector(selectStatusSummary);
  // Rounded down, so that 100% means every domain.
  const onlineShare = `${Math.floor((100 * counts.Online) / domainCount)}%`;

  return (
    <Card title="Status">
      <View style={styles.chart}>
        <Donut
          label={`${onlineShare} of domains are online`}
          slices={STATUSES.map(status => ({
            value: counts[status],
            color: STATUS_COLORS[status],
          }))}
        >
          <AppText variant="header" isNumeric>
            {onlineShare}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            online
          </AppText>
        </Donut>
        <View style={styles.legend}>
          {STATUSES.map(status => (
            <AppPressable
              key={status}
              label={`${status}, ${formatCount(counts[status], 'domain')}`}
              onPress={() => openFilteredList({ status })}
              style={[layout.row, styles.legendItem]}
            >
              <Dot color={STATUS_COLORS[status]} />
              <AppText style={styles.legendLabel}>{status}</AppText>
              <AppText variant="bodyStrong" isNumeric>
                {formatInteger(counts[status])}
              </AppText>
            </AppPressable>
          ))}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
  legend: { flexGrow: 1 },
  legendItem: { minHeight: MIN_TOUCH_SIZE },
  legendLabel: { flexGrow: 1 },
});
