import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../../components/layout/TabHeader';
import { IconButton } from '../../../../components/ui/IconButton';
import { TextButton } from '../../../../components/ui/TextButton';
import { summarizeSubset } from '../../../../rules/list/listSummary';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectSelectedDomains,
  selectVisibleDomains,
} from '../../../../state/selectors/listSelectors';
import { selectionChanged } from '../../../../state/slices/listSlice';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { useAndroidBack } from '../../../../utils/useAndroidBack';

export const SelectionHeader: FC = () => {
  const dispatch = useAppDispatch();
  const visibleDomains = useAppSelector(selectVisibleDomains);
  const selectedDomains = useAppSelector(selectSelectedDomains);
  const areAllSelected =
    selectedDomains.length > 0 &&
    selectedDomains.length === visibleDomains.length;
  const endSelection = (): void => {
    dispatch(selectionChanged(null));
  };

  useAndroidBack(true, endSelection);

  return (
    <View style={[layout.readableWidth, styles.header]}>
      <TabHeader
        title="Select"
        summary={summarizeSubset(selectedDomains, visibleDomains.length)}
      >
        <TextButton
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() =>
            dispatch(
              selectionChanged(
                areAllSelected ? [] : visibleDomains.map(({ id }) => id),
              ),
            )
          }
        />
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
  // As tall as the header that it replaces, so that the rows stay under the finger.
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    marginBottom: spacing.md - spacing.lg,
  },
});
