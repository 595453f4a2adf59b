import { useState } from 'react';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import type { Timeline } from '../../../rules/statistics/timeline';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/spacing';
import { formatCount } from '../../../utils/formatNumber';
import { CostTimeline } from './CostTimeline';
import { CountTimeline } from './CountTimeline';
import { SegmentLink } from './SegmentLink';

interface Props {
  timeline: Timeline;
  /** The currencies that have costs, the most used first. */
  currencies: string[];
}

const MEASURES = ['Count', 'Cost'] as const;

export const TimelineCard: FC<Props> = ({ timeline, currencies }) => {
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('Count');
  const hasCosts = currencies.length > 0;
  const { later } = timeline;

  const measureChips = (
    <View
      role="radiogroup"
      aria-label="Timeline shows"
      style={[layout.chipRow, styles.measures]}
    >
      {MEASURES.map(option => (
        <Chip
          key={option}
          role="radio"
          label={option}
          text={option}
          isHighlighted={option === measure}
          onPress={() => setMeasure(option)}
        />
      ))}
    </View>
  );

  return (
    <Card title="Expiry timeline" accessory={hasCosts && measureChips}>
      {measure === 'Cost' && hasCosts ? (
        <CostTimeline timeline={timeline} currencies={currencies} />
      ) : (
        <CountTimeline timeline={timeline} />
      )}
      {later.count > 0 && (
        <SegmentLink
          segment={later}
          title={`${formatCount(later.count, 'domain')} ${later.count === 1 ? 'expires' : 'expire'} later`}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  measures: { marginVertical: -spacing.xs },
});
