import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../../components/layout/BottomBar';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { AppPressable } from '../../../../components/ui/AppPressable';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import type { IconName } from '../../../../components/ui/Icon';
import { useRunCheck } from '../../../../hooks/useRunCheck';
import { useAppSelector } from '../../../../state/hooks';
import { selectSelectedDomains } from '../../../../state/selectors/listSelectors';
import { checkDomains } from '../../../../state/thunks/statusThunks';
import type { Accent } from '../../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme/spacing';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import { useConfirmDelete } from '../../hooks/useConfirmDelete';
import { ExportSheet } from '../sheets/ExportSheet';
import { RenewSheet } from '../sheets/RenewSheet';
import { BulkEditSheet } from './BulkEditSheet';

interface BulkAction {
  label: string;
  icon: IconName;
  accent?: Accent;
  onPress: () => void;
}

export const SelectionBar: FC = () => {
  const domains = useAppSelector(selectSelectedDomains);
  const { openOverlay } = useOverlays();
  const confirmDelete = useConfirmDelete();
  const runCheck = useRunCheck();
  const { isStacked } = useLayoutSize();
  const actions: BulkAction[] = [
    {
      label: 'Renewed',
      icon: 'checkmark-circle-outline',
      onPress: () => openOverlay(<RenewSheet domains={domains} />),
    },
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => openOverlay(<BulkEditSheet domains={domains} />),
    },
    {
      label: 'Check',
      icon: 'pulse',
      onPress: () => runCheck(checkDomains(domains.map(({ id }) => id))),
    },
    {
      label: 'Export',
      icon: 'share-outline',
      onPress: () => openOverlay(<ExportSheet domains={domains} />),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      accent: 'danger',
      onPress: () => confirmDelete(domains),
    },
  ];

  return (
    <BottomBar>
      <View style={styles.actions}>
        {actions.map(({ label, icon, accent = 'primary', onPress }) => (
          <AppPressable
            key={label}
            label={label}
            disabled={domains.length === 0}
            onPress={onPress}
            style={[styles.action, isStacked && styles.wideAction]}
          >
            <Icon name={icon} size={24} color={accent} />
            <AppText variant="badge" color={accent}>
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
  },
  wideAction: { flexBasis: '30%' },
});
