import type { FC } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../../components/forms/SearchField';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { IconButton } from '../../../../components/ui/IconButton';
import { useCheckProgress } from '../../../../hooks/useCheckProgress';
import { useAppSelector, useAppStore } from '../../../../state/hooks';
import {
  selectQuery,
  selectSearchIndex,
} from '../../../../state/selectors/listSelectors';
import { queryChanged } from '../../../../state/slices/listSlice';
import { layout } from '../../../../theme/layout';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import { FilterSheet } from '../sheets/FilterSheet';
import { SortSheet } from '../sheets/SortSheet';
import { FilterChips } from './FilterChips';

// A component of its own, so that a result does not re-render the controls.
const RunProgress: FC = () => useCheckProgress();

export const ListControls: FC = () => {
  const store = useAppStore();
  const query = useAppSelector(selectQuery);
  const { isNarrow } = useLayoutSize();
  const { openOverlay } = useOverlays();
  return (
    <View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField
            label="Search domains"
            placeholder={isNarrow ? 'Search' : 'Name, registrar or tag'}
            value={query}
            onChangeText={text => store.dispatch(queryChanged(text))}
            // Builds the index while the keyboard opens, ahead of the first keystroke.
            onFocus={() => selectSearchIndex(store.getState())}
          />
        </View>
        <IconButton
          label="Filter"
          icon="options-outline"
          shape="card"
          background="surface"
          onPress={() => openOverlay(<FilterSheet />)}
        />
        <IconButton
          label="Sort"
          icon="swap-vertical"
          shape="card"
          background="surface"
          onPress={() => openOverlay(<SortSheet />)}
        />
      </View>
      <FilterChips />
      <RunProgress />
    </View>
  );
};
