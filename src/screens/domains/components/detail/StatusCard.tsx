import upperFirst from 'lodash/upperFirst';
import type { FC } from 'react';
import { Badge } from '../../../../components/ui/Badge';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { DetailRow } from '../../../../components/ui/DetailRow';
import { useNow } from '../../../../hooks/useNow';
import { useRunCheck } from '../../../../hooks/useRunCheck';
import { getStatus } from '../../../../rules/status';
import {
  formatResponseTime,
  listResponseWarnings,
} from '../../../../rules/statusText';
import { useAppSelector } from '../../../../state/hooks';
import {
  selectIsChecking,
  selectStatusResult,
} from '../../../../state/selectors/statusSelectors';
import { checkDomainNow } from '../../../../state/thunks/statusThunks';
import { STATUS_COLORS } from '../../../../theme/colors';
import { STATUS_ACCENTS } from '../../../../theme/domainAppearance';
import type { Domain } from '../../../../types/domain';
import { formatElapsedTime } from '../../../../utils/formatDate';

interface Props {
  domain: Domain;
}

export const StatusCard: FC<Props> = ({ domain }) => {
  const now = useNow();
  const runCheck = useRunCheck();
  const result = useAppSelector(state => selectStatusResult(state, domain.id));
  const isChecking = useAppSelector(state =>
    selectIsChecking(state, domain.id),
  );
  const status = getStatus(result);

  return (
    <Card
      title="Status"
      accessory={
        <Badge
          label={status}
          accent={STATUS_ACCENTS[status]}
          dotColor={STATUS_COLORS[status]}
        />
      }
    >
      {result && result.responseMs !== null && (
        <DetailRow
          label="Response time"
          value={formatResponseTime(result.responseMs)}
        />
      )}
      {result && result.checkedUrl !== null && (
        <DetailRow label="Answered at" value={result.checkedUrl} />
      )}
      <DetailRow
        label="Last checked"
        value={
          result
            ? upperFirst(formatElapsedTime(result.checkedAt, now))
            : 'Never'
        }
      />
      {!domain.statusCheckEnabled && (
        <DetailRow label="Check website" value="Off" />
      )}
      {result &&
        listResponseWarnings(result).map(warning => (
          <Banner
            key={warning}
            icon="warning"
            accent="amber"
            message={warning}
          />
        ))}
      <Button
        label={isChecking ? 'Checking…' : 'Check now'}
        icon="refresh"
        variant="tinted"
        isBusy={isChecking}
        onPress={() => runCheck(checkDomainNow(domain.id))}
      />
    </Card>
  );
};
