import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../../components/layout/TabHeader';
import { IconButton } from '../../../../components/ui/IconButton';
import { TextButton } from '../../../../components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectSelectedDomains,
  selectVisibleDomains,
  selectVisibleSelectedCount,
} from '../../../../state/selectors/listSelectors';
import { selectionChanged } from '../../../../state/slices/listSlice';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import { formatInteger } from '../../../../utils/formatNumber';
import { useAndroidBack } from '../../../../utils/useAndroidBack';

const formatSelection = (
  selectedCount: number,
  hiddenCount: number,
): string => {
  const selectedText = `${formatInteger(selectedCount)} selected`;
  return hiddenCount > 0
    ? `${selectedText} · ${formatInteger(hiddenCount)} not shown`
    : selectedText;
};

export const SelectionHeader: FC = () => {
  const dispatch = useAppDispatch();
  const { isStacked } = useLayoutSize();
  const visibleDomains = useAppSelector(selectVisibleDomains);
  const selectedCount = useAppSelector(selectSelectedDomains).length;
  const visibleSelectedCount = useAppSelector(selectVisibleSelectedCount);
  const areAllSelected =
    visibleSelectedCount > 0 && visibleSelectedCount === visibleDomains.length;
  const endSelection = (): void => {
    dispatch(selectionChanged(null));
  };

  const selectAllButton = {
    label: areAllSelected ? 'Select none' : 'Select all',
    onPress: () =>
      dispatch(
        selectionChanged(
          areAllSelected ? [] : visibleDomains.map(({ id }) => id),
        ),
      ),
  };

  useAndroidBack(true, endSelection);

  return (
    <View style={[layout.readableWidth, styles.header]}>
      <TabHeader
        title="Select"
        summary={formatSelection(
          selectedCount,
          selectedCount - visibleSelectedCount,
        )}
      >
        {isStacked ? (
          <IconButton
            {...selectAllButton}
            icon="checkmark-done"
            color={areAllSelected ? 'onPrimary' : 'textSecondary'}
            background={areAllSelected ? 'primary' : 'border'}
          />
        ) : (
          <TextButton {...selectAllButton} />
        )}
        <IconButton
          label="Done"
          icon="close"
          color="textSecondary"
          background="border"
          onPress={endSelection}
        />
      </TabHeader>
    </View>
  );
};

const styles = StyleSheet.create({
  // As tall as the header that it replaces, so that the rows keep their vertical offset.
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    marginBottom: spacing.md - spacing.lg,
  },
});
