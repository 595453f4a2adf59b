import { useOverlays } from '../../../components/modals/overlayContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Domain } from '../../../types/domain';
import type { SwipeAction } from '../components/list/SwipeButton';
import { RenewSheet } from '../components/sheets/RenewSheet';
import { useConfirmDelete } from './useConfirmDelete';

interface RowActions {
  leadingActions: SwipeAction[];
  trailingActions: SwipeAction[];
}

export const useRowActions = (domain: Domain): RowActions => {
  const navigation = useRootNavigation();
  const { openOverlay } = useOverlays();
  const confirmDelete = useConfirmDelete();
  return {
    leadingActions: [
      {
        label: 'Renewed',
        icon: 'checkmark-circle-outline',
        background: 'renewFill',
        onPress: () => openOverlay(<RenewSheet domains={[domain]} />),
      },
    ],
    trailingActions: [
      {
        label: 'Edit',
        icon: 'create-outline',
        background: 'editFill',
        onPress: () =>
          navigation.navigate('DomainForm', { domainId: domain.id }),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        background: 'dangerFill',
        onPress: () => confirmDelete([domain]),
      },
    ],
  };
};
