import type { FC } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { MAX_PENDING_COUNT } from '../../../rules/reminders/planNotifications';
import type { IsoDateTime } from '../../../types/domain';
import { formatDate } from '../../../utils/formatDate';

interface Props {
  lastExactFireAt: IsoDateTime;
  summaryCount: number;
}

export const CoverageNote: FC<Props> = ({ lastExactFireAt, summaryCount }) => {
  const lastExactDate = formatDate(lastExactFireAt);
  if (summaryCount === 0) {
    return (
      <Banner
        icon="checkmark-circle"
        accent="primary"
        title="Every reminder is exact"
        message={`Each arrives on its own day, the last on ${lastExactDate}.`}
      />
    );
  }
  const summaries =
    summaryCount === 1
      ? 'one summary follows'
      : `${summaryCount} monthly summaries follow`;
  return (
    <Banner
      icon="calendar"
      accent="blue"
      title={`Reminders are exact until ${lastExactDate}`}
      message={`After that, ${summaries}, because a phone holds only ${MAX_PENDING_COUNT} notifications. Each time you open Dotkeep, it adds more exact reminders.`}
    />
  );
};
