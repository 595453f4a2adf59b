import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { FC } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { usePullToCheck } from '../../hooks/usePullToCheck';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectStatistics } from '../../state/selectors/domainSelectors';
import { BudgetCard } from './components/BudgetCard';
import { CostsCard } from './components/CostsCard';
import { RankingCard } from './components/RankingCard';
import { StatisticsHeader } from './components/StatisticsHeader';
import { StatusChartCard } from './components/StatusChartCard';
import { SummaryTiles } from './components/SummaryTiles';
import { TimelineCard } from './components/TimelineCard';

export const StatisticsScreen: FC = () => {
  const navigation = useRootNavigation();
  const statistics = useFocusedSelector(selectStatistics);
  const currencies = statistics.costs.map(({ currency }) => currency);
  const refreshControl = usePullToCheck();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollContent scrollRef={scrollRef} refreshControl={refreshControl}>
        <StatisticsHeader />
        <SummaryTiles summary={statistics.summary} />
        {statistics.summary.total.count === 0 ? (
          <EmptyState
            illustration={
              <IconCircle icon="stats-chart" accent="primary" size={88} />
            }
            title="No domains yet"
            message="Add a domain to see when renewals fall due and what they cost."
          >
            <Button
              label="Add domain"
              icon="add"
              onPress={() => navigation.navigate('DomainForm', {})}
            />
          </EmptyState>
        ) : (
          <>
            <TimelineCard
              timeline={statistics.timeline}
              currencies={currencies}
            />
            <BudgetCard
              periods={statistics.budget}
              withoutCost={statistics.withoutCost}
              currencies={currencies}
            />
            <CostsCard costs={statistics.costs} />
            <StatusChartCard domainCount={statistics.summary.total.count} />
            <RankingCard
              title="Registrars"
              ranking={statistics.registrars}
              accent="indigo"
            />
            <RankingCard
              title="Categories"
              ranking={statistics.categories}
              accent="violet"
            />
            <RankingCard
              title="Top tags"
              ranking={statistics.tags}
              accent="cyan"
              emptyMessage="No tags yet. Add some to group domains by client or project."
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};
