import type { FC } from 'react';
import { TabHeader } from '../../../../components/layout/TabHeader';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { IconButton } from '../../../../components/ui/IconButton';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { selectListSummary } from '../../../../state/selectors/listSelectors';
import { ListMenuSheet } from '../sheets/ListMenuSheet';

export const ListHeader: FC = () => {
  const navigation = useRootNavigation();
  const { openOverlay } = useOverlays();
  const summary = useFocusedSelector(selectListSummary);
  return (
    <TabHeader title="Domains" summary={summary}>
      <IconButton
        label="More actions"
        icon="ellipsis-horizontal"
        color="textSecondary"
        background="border"
        onPress={() => openOverlay(<ListMenuSheet />)}
      />
      <IconButton
        label="Add domain"
        icon="add"
        color="onPrimary"
        background="primary"
        onPress={() => navigation.navigate('DomainForm', {})}
      />
    </TabHeader>
  );
};
