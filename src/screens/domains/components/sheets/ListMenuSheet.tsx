import type { FC } from 'react';
import { MenuSheet } from '../../../../components/modals/MenuSheet';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useRunCheck } from '../../../../hooks/useRunCheck';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import { selectVisibleDomains } from '../../../../state/selectors/listSelectors';
import { selectionChanged } from '../../../../state/slices/listSlice';
import { checkAllDomains } from '../../../../state/thunks/statusThunks';
import { formatCount } from '../../../../utils/formatNumber';
import { ExportSheet } from './ExportSheet';

export const ListMenuSheet: FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { openOverlay } = useOverlays();
  const runCheck = useRunCheck();
  const domains = useAppSelector(selectVisibleDomains);
  const isListEmpty = domains.length === 0;
  return (
    <MenuSheet
      title="More actions"
      items={[
        {
          title: 'Select',
          subtitle: 'Renew, edit or delete several at once',
          icon: 'checkmark-done',
          disabled: isListEmpty,
          onPress: () => dispatch(selectionChanged([])),
        },
        {
          title: 'Check all now',
          subtitle: 'See which websites respond',
          icon: 'pulse',
          accent: 'blue',
          onPress: () => runCheck(checkAllDomains()),
        },
        {
          title: 'Add from spreadsheet',
          subtitle: 'A registrar’s CSV file, or pasted rows',
          icon: 'document-text-outline',
          accent: 'indigo',
          onPress: () => navigation.navigate('SpreadsheetImport'),
        },
        {
          title: 'Export this list',
          subtitle: formatCount(domains.length, 'domain'),
          icon: 'share-outline',
          accent: 'indigo',
          disabled: isListEmpty,
          onPress: () => openOverlay(<ExportSheet domains={domains} />),
        },
      ]}
    />
  );
};
