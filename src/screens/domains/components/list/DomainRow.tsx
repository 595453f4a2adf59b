import { memo } from 'react';
import type { RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Checkmark } from '../../../../components/ui/Checkmark';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectIsSelecting,
  selectSelectedIdSet,
} from '../../../../state/selectors/listSelectors';
import { selectionToggled } from '../../../../state/slices/listSlice';
import { CATEGORY_APPEARANCE } from '../../../../theme/domainAppearance';
import { shadows } from '../../../../theme/shadows';
import { radii, spacing } from '../../../../theme/spacing';
import { useTheme } from '../../../../theme/themes';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import type { Domain } from '../../../../types/domain';
import { useRowActions } from '../../hooks/useRowActions';
import { useRowSummary } from '../../hooks/useRowSummary';
import { DomainRowText } from './DomainRowText';
import { RowPressable } from './RowPressable';
import { SwipeableRow } from './SwipeableRow';

interface Props {
  domain: Domain;
  closeOpenRowRef: RefObject<(() => void) | null>;
}

export const DomainRow = memo<Props>(({ domain, closeOpenRowRef }) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const { isNarrow } = useLayoutSize();
  const isSelecting = useAppSelector(selectIsSelecting);
  const isSelected = useAppSelector(state =>
    selectSelectedIdSet(state).has(domain.id),
  );
  const summary = useRowSummary(domain);
  const { leadingActions, trailingActions } = useRowActions(domain);

  const toggleSelection = (): void => {
    dispatch(selectionToggled(domain.id));
  };
  const openDetail = (): void => {
    closeOpenRowRef.current?.();
    navigation.navigate('DomainDetail', { domainId: domain.id });
  };
  const role = isSelecting ? 'checkbox' : 'button';
  const accessibilityActions = isSelecting
    ? []
    : [
        ...leadingActions,
        ...trailingActions,
        { label: 'Select', onPress: toggleSelection },
      ];

  return (
    <SwipeableRow
      itemKey={domain.id}
      isEnabled={!isSelecting}
      leadingActions={leadingActions}
      trailingActions={trailingActions}
      closeOpenRowRef={closeOpenRowRef}
    >
      <RowPressable
        // Gesture Handler stays attached to the old host view if a new role replaces it.
        key={role}
        role={role}
        label={summary.accessibilityLabel}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={accessibilityActions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={isSelecting ? toggleSelection : openDetail}
        onLongPress={toggleSelection}
        style={({ pressed }) => [
          styles.card,
          pressed && styles.pressed,
          {
            backgroundColor: colors.surface,
            borderColor: isSelected ? colors.primary : colors.surface,
          },
        ]}
      >
        {isSelecting && <Checkmark isChecked={isSelected} />}
        {!isSelecting && !isNarrow && (
          <IconCircle {...CATEGORY_APPEARANCE[domain.category]} size={44} />
        )}
        <DomainRowText domain={domain} summary={summary} />
      </RowPressable>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  pressed: { transform: [{ scale: 0.98 }] },
});
