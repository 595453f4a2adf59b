import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { usePullToCheck } from '../../../../hooks/usePullToCheck';
import { useAppSelector } from '../../../../state/hooks';
import {
  selectFilter,
  selectIsSelecting,
  selectQuery,
  selectSort,
  selectVisibleDomains,
} from '../../../../state/selectors/listSelectors';
import { layout } from '../../../../theme/layout';
import { radii, spacing } from '../../../../theme/spacing';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import type { Domain } from '../../../../types/domain';
import { SelectionHeader } from '../selection/SelectionHeader';
import { DomainRow } from './DomainRow';
import { ListBanner } from './ListBanner';
import { ListControls } from './ListControls';
import { ListHeader } from './ListHeader';
import { NoMatches } from './NoMatches';

export const DomainList: FC = () => {
  const domains = useFocusedSelector(selectVisibleDomains);
  const query = useAppSelector(selectQuery);
  const filter = useAppSelector(selectFilter);
  const sort = useAppSelector(selectSort);
  const isSelecting = useAppSelector(selectIsSelecting);
  const refreshControl = usePullToCheck();
  const { isShort } = useLayoutSize();
  const listRef = useRef<FlashListRef<Domain>>(null);
  const closeOpenRowRef = useRef<() => void>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, sort]);

  // On a short window the header scrolls with the rows, which would otherwise have no room.
  const header = (
    <View style={[layout.readableWidth, styles.header]}>
      {!isSelecting && <ListHeader />}
      <ListControls />
    </View>
  );

  return (
    <>
      {isSelecting && <SelectionHeader />}
      {!isShort && header}
      <FlashList
        ref={listRef}
        testID="domain-list"
        data={domains}
        keyExtractor={domain => domain.id}
        renderItem={({ item }) => (
          <DomainRow domain={item} closeOpenRowRef={closeOpenRowRef} />
        )}
        ListHeaderComponent={
          <>
            {isShort && header}
            <ListBanner />
          </>
        }
        ListEmptyComponent={NoMatches}
        refreshControl={refreshControl}
        onScrollBeginDrag={() => closeOpenRowRef.current?.()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Otherwise sorting or adding a domain shifts the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  // The rounded corners of the tab bar overlap the end of the list.
  content: { paddingBottom: radii.sheet + spacing.md },
});
