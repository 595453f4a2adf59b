import type { FC } from 'react';
import { BarList } from '../../../components/charts/BarList';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import type { Ranking } from '../../../rules/statistics/rankings';
import type { Accent } from '../../../theme/colors';
import { createCountBar } from '../createCountBar';

interface Props {
  title: string;
  ranking: Ranking;
  accent: Accent;
  emptyMessage?: string;
}

export const RankingCard: FC<Props> = ({
  title,
  ranking: { top, other },
  accent,
  emptyMessage,
}) => {
  const openFilteredList = useOpenFilteredList();
  const bars = top.map(segment =>
    createCountBar(segment, accent, openFilteredList),
  );
  if (other) {
    bars.push(createCountBar(other, 'textTertiary', openFilteredList));
  }
  return (
    <Card title={title}>
      {bars.length > 0 ? (
        <BarList bars={bars} />
      ) : (
        <AppText color="textSecondary">{emptyMessage}</AppText>
      )}
    </Card>
  );
};
