import { FlashList } from '@shopify/flash-list';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { useReminderBanner } from '../../hooks/useReminderBanner';
import { useAppSelector } from '../../state/hooks';
import {
  selectRemindersByDomain,
  selectScheduleOverview,
} from '../../state/selectors/reminderSelectors';
import type { DomainReminders } from '../../state/selectors/reminderSelectors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import type { RootScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { CoverageNote } from './components/CoverageNote';

const DomainRemindersCard: FC<DomainReminders> = ({ domain, reminders }) => (
  <View style={[layout.readableWidth, styles.item]}>
    <Card title={domain.name} note={formatCount(reminders.length, 'reminder')}>
      {reminders.map(({ leadDays, fireAt }) => (
        <DetailRow
          key={leadDays}
          label={`${formatCount(leadDays, 'day')} before`}
          value={formatDateTime(fireAt)}
        />
      ))}
    </Card>
  </View>
);

export const ScheduledRemindersScreen: FC<
  RootScreenProps<'ScheduledReminders'>
> = ({ navigation }) => {
  const paddingBottom = useBottomPadding();
  const reminderBanner = useReminderBanner();
  const remindersByDomain = useAppSelector(selectRemindersByDomain);
  const { lastExactFireAt, summaryCount } = useAppSelector(
    selectScheduleOverview,
  );

  return (
    <Screen
      header={
        <StackHeader title="Scheduled reminders" onBack={navigation.goBack} />
      }
    >
      <FlashList
        data={remindersByDomain}
        keyExtractor={({ domain }) => domain.id}
        renderItem={({ item }) => <DomainRemindersCard {...item} />}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View style={[layout.readableWidth, styles.item]}>
            {reminderBanner ??
              (lastExactFireAt && (
                <CoverageNote
                  lastExactFireAt={lastExactFireAt}
                  summaryCount={summaryCount}
                />
              ))}
          </View>
        }
        ListEmptyComponentStyle={styles.empty}
        ListEmptyComponent={
          <EmptyState
            illustration={
              <IconCircle
                icon="notifications-outline"
                accent="primary"
                size={88}
              />
            }
            title="No reminders scheduled"
            message="With notifications on, each domain that you plan to renew is listed here."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  empty: { marginTop: '20%' },
});
