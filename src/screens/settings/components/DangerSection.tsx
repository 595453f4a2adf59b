import type { FC } from 'react';
import { Dialog } from '../../../components/modals/Dialog';
import { useOverlays } from '../../../components/modals/overlayContext';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { deleteAllData } from '../../../state/thunks/storedDataThunks';
import { formatCount } from '../../../utils/formatNumber';
import { displayToast, displayWriteFailure } from '../../../utils/toast';
import type { ToastContent } from '../../../utils/toast';

const OUTCOME_TOASTS: Record<'deleted' | 'incomplete', ToastContent> = {
  deleted: { kind: 'success', message: 'All data deleted' },
  incomplete: {
    kind: 'warning',
    message: 'Domains and settings deleted',
    detail: 'Some data may remain. Delete all data again to remove it.',
  },
};

export const DangerSection: FC = () => {
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlays();
  const domainCount = useAppSelector(state => state.domains.length);

  const deleteData = (): void => {
    dispatch(deleteAllData()).then(
      outcome => displayToast(OUTCOME_TOASTS[outcome]),
      displayWriteFailure,
    );
  };

  const openSecondPrompt = (): void => {
    openOverlay(
      <Dialog
        icon="warning"
        accent="danger"
        title="Are you sure?"
        message="This can’t be undone. Only an exported JSON file can bring your domains back."
        action={{ label: 'Delete everything', onPress: deleteData }}
        isActionLast
      />,
    );
  };

  const openFirstPrompt = (): void => {
    openOverlay(
      <Dialog
        icon="trash"
        accent="danger"
        title="Delete all data?"
        message={`This removes ${formatCount(domainCount, 'domain')}, all reminders and your settings from this phone.`}
        action={{ label: 'Continue', onPress: openSecondPrompt }}
      />,
    );
  };

  return (
    <Card title="Danger zone">
      <RowGroup>
        <ListRow
          icon="trash-outline"
          accent="danger"
          title="Delete all data"
          subtitle="Domains, reminders and settings"
          onPress={openFirstPrompt}
        />
      </RowGroup>
    </Card>
  );
};
