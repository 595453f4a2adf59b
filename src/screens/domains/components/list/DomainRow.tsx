import { memo } from 'react';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../../components/ui/AppPressable';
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
import { layout } from '../../../../theme/layout';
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
  const text = <DomainRowText domain={domain} summary={summary} />;
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: isSelected ? colors.primary : colors.surface,
    },
  ];

  if (isSelecting) {
    return (
      <View style={[layout.readableWidth, styles.margins]}>
        <AppPressable
          role="checkbox"
          label={summary.accessibilityLabel}
          aria-checked={isSelected}
          onPress={toggleSelection}
          style={cardStyle}
        >
          <Checkmark isChecked={isSelected} />
          {text}
        </AppPressable>
      </View>
    );
  }

  const accessibilityActions = [
    ...leadingActions,
    ...trailingActions,
    { label: 'Select', onPress: toggleSelection },
  ];
  return (
    <SwipeableRow
      itemKey={domain.id}
      leadingActions={leadingActions}
      trailingActions={trailingActions}
      closeOpenRowRef={closeOpenRowRef}
      contentStyle={styles.margins}
    >
      <RowPressable
        label={summary.accessibilityLabel}
        accessibilityActions={accessibilityActions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={openDetail}
        onLongPress={toggleSelection}
        style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      >
        {!isNarrow && (
          <IconCircle {...CATEGORY_APPEARANCE[domain.category]} size={44} />
        )}
        {text}
      </RowPressable>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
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
