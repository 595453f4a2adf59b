import type { FC } from 'react';
import { View } from 'react-native';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useCheckProgress } from '../../../hooks/useCheckProgress';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useNow } from '../../../hooks/useNow';
import { selectStatusSummary } from '../../../state/selectors/statusSelectors';
import { formatElapsedTime } from '../../../utils/formatDate';

export const StatisticsHeader: FC = () => {
  const now = useNow();
  const progress = useCheckProgress();
  const { lastCheckedAt } = useFocusedSelector(selectStatusSummary);
  return (
    <View>
      <TabHeader
        title="Statistics"
        summary={
          lastCheckedAt
            ? `Checked ${formatElapsedTime(lastCheckedAt, now)}`
            : 'Websites not checked yet'
        }
      />
      {progress}
    </View>
  );
};
