import type { FC } from 'react';
import { Card } from '../../../../components/ui/Card';
import { DetailRow } from '../../../../components/ui/DetailRow';
import { useNow } from '../../../../hooks/useNow';
import {
  formatDaysLeft,
  getDaysLeft,
  getExpiryState,
} from '../../../../rules/expiry';
import { getNextReminderTime } from '../../../../rules/reminders/reminderDays';
import { useAppSelector } from '../../../../state/hooks';
import { selectToday } from '../../../../state/selectors/domainSelectors';
import { selectReminderProblem } from '../../../../state/selectors/reminderSelectors';
import { EXPIRY_ACCENTS } from '../../../../theme/domainAppearance';
import type { Domain } from '../../../../types/domain';
import { formatDate, formatDateTime } from '../../../../utils/formatDate';

interface Props {
  domain: Domain;
}

export const DatesCard: FC<Props> = ({ domain }) => {
  const now = useNow();
  const settings = useAppSelector(state => state.settings);
  const isDenied = useAppSelector(selectReminderProblem) === 'denied';
  const daysLeft = getDaysLeft(domain.expiryDate, useAppSelector(selectToday));
  const expiryState = getExpiryState(daysLeft);
  const nextReminderTime = getNextReminderTime(domain, settings, now);
  const nextReminderText = nextReminderTime
    ? formatDateTime(nextReminderTime)
    : 'None';

  return (
    <Card title="Dates">
      <DetailRow
        label="Registered"
        value={
          domain.registrationDate
            ? formatDate(domain.registrationDate)
            : 'Not set'
        }
      />
      <DetailRow label="Expires" value={formatDate(domain.expiryDate)} />
      <DetailRow
        label="Days left"
        value={formatDaysLeft(daysLeft)}
        color={expiryState === 'active' ? 'text' : EXPIRY_ACCENTS[expiryState]}
      />
      <DetailRow
        label="Next reminder"
        value={isDenied ? 'Notifications are off' : nextReminderText}
      />
    </Card>
  );
};
