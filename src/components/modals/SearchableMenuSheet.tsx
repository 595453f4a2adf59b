import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { FC } from 'react';
import { SearchField } from '../forms/SearchField';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { BottomSheet } from './BottomSheet';
import { MenuRow } from './MenuSheet';
import type { MenuItem } from './MenuSheet';

interface Props {
  title: string;
  searchLabel: string;
  items: MenuItem[];
}

/** A menu for hundreds of items. The search matches titles and subtitles. */
export const SearchableMenuSheet: FC<Props> = ({
  title,
  searchLabel,
  items,
}) => {
  const [query, setQuery] = useState('');
  const substring = query.trim().toLowerCase();
  const matches = items.filter(item =>
    `${item.title}\n${item.subtitle ?? ''}`.toLowerCase().includes(substring),
  );

  return (
    <BottomSheet title={title} listRowCount={items.length}>
      <SearchField
        label={searchLabel}
        placeholder={searchLabel}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        renderItem={({ item }) => <MenuRow {...item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration={
              <IconCircle icon="search" accent="neutral" size={56} />
            }
            title="No matches"
            message="Try a different search."
          />
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </BottomSheet>
  );
};
