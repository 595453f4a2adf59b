import { useState } from 'react';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRadioGroup } from '../../../components/forms/ChipRadioGroup';
import { Card } from '../../../components/ui/Card';
import type { Timeline } from '../../../rules/statistics/timeline';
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
    <View style={styles.measures}>
      <ChipRadioGroup
        label="Timeline shows"
        options={MEASURES}
        value={measure}
        onChange={setMeasure}
      />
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
