import type { FC } from 'react';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useCheckProgress } from '../../../hooks/useCheckProgress';
import { useRunCheck } from '../../../hooks/useRunCheck';
import { useAppSelector } from '../../../state/hooks';
import { selectHasDomains } from '../../../state/selectors/domainSelectors';
import { checkAllDomains } from '../../../state/thunks/statusThunks';
import { displayToast } from '../../../utils/toast';
import { useChangeSettings } from '../hooks/useChangeSettings';

export const StatusSection: FC = () => {
  const changeSettings = useChangeSettings();
  const runCheck = useRunCheck();
  const progress = useCheckProgress();
  const settings = useAppSelector(state => state.settings);
  const hasDomains = useAppSelector(selectHasDomains);

  // This screen shows no results, so a toast marks the end of the run.
  const checkAll = async (): Promise<void> => {
    if ((await runCheck(checkAllDomains())) === 'finished') {
      displayToast({ kind: 'success', message: 'All websites checked' });
    }
  };

  return (
    <Card title="Status">
      <RowGroup>
        <SwitchRow
          icon="flash"
          accent="blue"
          title="Auto-check on launch"
          value={settings.autoCheckOnLaunch}
          onChange={autoCheckOnLaunch => changeSettings({ autoCheckOnLaunch })}
        />
        <SwitchRow
          icon="speedometer"
          accent="blue"
          title="Show response time"
          value={settings.showResponseTime}
          onChange={showResponseTime => changeSettings({ showResponseTime })}
        />
        <ListRow
          icon="pulse"
          accent="blue"
          title="Check all now"
          disabled={!hasDomains}
          onPress={checkAll}
        />
        {progress}
      </RowGroup>
    </Card>
  );
};
