import type { FC } from 'react';
import { Platform } from 'react-native';
import { useOverlays } from '../../../components/modals/overlayContext';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useAsyncAction } from '../../../components/ui/useAsyncAction';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useReschedule } from '../../../hooks/useReschedule';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/domainSelectors';
import { selectScheduleOverview } from '../../../state/selectors/reminderSelectors';
import { sendTestNotification } from '../../../state/thunks/permissionThunks';
import { formatTime } from '../../../utils/formatDate';
import { formatInteger } from '../../../utils/formatNumber';
import { toLocalInstant } from '../../../utils/isoDate';
import { displayToast, PERMISSION_DENIED_TOAST } from '../../../utils/toast';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { AndroidLimitsSheet } from './AndroidLimitsSheet';
import { LeadDaysEditor } from './LeadDaysEditor';

export const RemindersSection: FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { openOverlay } = useOverlays();
  const openPicker = useDateTimePicker();
  const changeSettings = useChangeSettings();
  const today = useAppSelector(selectToday);
  const reminderTime = useAppSelector(state => state.settings.reminderTime);
  const reminderCount = useFocusedSelector(
    state => selectScheduleOverview(state).exactReminders.length,
  );
  const [rescheduleReminders, isRescheduling] = useAsyncAction(useReschedule());

  const pickTime = (): void => {
    openPicker({
      mode: 'time',
      title: 'Time of day',
      initialValue: toLocalInstant(today, reminderTime),
      onPick: value => changeSettings({ reminderTime: formatTime(value) }),
    });
  };

  const [sendTest, isSendingTest] = useAsyncAction(async () => {
    try {
      const permission = await dispatch(sendTestNotification());
      displayToast(
        permission === 'granted'
          ? { kind: 'success', message: 'Test notification sent' }
          : PERMISSION_DENIED_TOAST,
      );
    } catch {
      displayToast({
        kind: 'error',
        message: 'Couldn’t send the test notification',
      });
    }
  });

  return (
    <Card title="Reminders">
      <LeadDaysEditor />
      <RowGroup>
        <ListRow
          icon="time"
          title="Time of day"
          value={reminderTime}
          hasChevron
          onPress={pickTime}
        />
        <ListRow
          icon="list"
          title="Scheduled reminders"
          value={formatInteger(reminderCount)}
          hasChevron
          onPress={() => navigation.navigate('ScheduledReminders')}
        />
        <ListRow
          icon="notifications"
          title="Send test notification"
          isBusy={isSendingTest}
          onPress={sendTest}
        />
        <ListRow
          icon="sync"
          title="Reschedule all reminders"
          isBusy={isRescheduling}
          onPress={rescheduleReminders}
        />
        {Platform.OS === 'android' && (
          <ListRow
            icon="battery-half"
            title="Keep reminders working"
            subtitle="Two Android settings can stop them"
            hasChevron
            onPress={() => openOverlay(<AndroidLimitsSheet />)}
          />
        )}
      </RowGroup>
    </Card>
  );
};
