import { Dialog } from '../../../components/modals/Dialog';
import { useOverlays } from '../../../components/modals/overlayContext';
import { useRunChange } from '../../../hooks/useRunChange';
import { deleteDomains } from '../../../state/thunks/domainThunks';
import type { Domain } from '../../../types/domain';
import { describeDomains } from '../describeDomains';

export const useConfirmDelete = (): ((domains: Domain[]) => void) => {
  const { openOverlay } = useOverlays();
  const runChange = useRunChange();

  return domains => {
    const subject = describeDomains(domains);
    const handleConfirm = (): void => {
      runChange(deleteDomains(domains.map(({ id }) => id)), () => ({
        kind: 'success',
        message: `Deleted ${subject}`,
      }));
    };
    openOverlay(
      <Dialog
        icon="trash"
        accent="danger"
        title={`Delete ${subject}?`}
        message={`${domains.length === 1 ? 'Its' : 'Their'} details and reminders will be removed from Dotkeep. This can’t be undone.`}
        action={{ label: 'Delete', onPress: handleConfirm }}
      />,
    );
  };
};
