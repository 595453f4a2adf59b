import type { FC } from 'react';
import { SegmentedControl } from '../../../../components/forms/SegmentedControl';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import type { IconName } from '../../../../components/ui/Icon';
import { ListRow } from '../../../../components/ui/ListRow';
import { RowGroup } from '../../../../components/ui/RowGroup';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import { selectSort } from '../../../../state/selectors/listSelectors';
import { sortChanged } from '../../../../state/slices/listSlice';
import type { SortField } from '../../../../types/list';

const FIELD_OPTIONS: { field: SortField; title: string; icon: IconName }[] = [
  { field: 'expiryDate', title: 'Expiry date', icon: 'calendar-outline' },
  { field: 'name', title: 'Name', icon: 'text' },
  { field: 'registrar', title: 'Registrar', icon: 'business-outline' },
  { field: 'cost', title: 'Cost', icon: 'cash-outline' },
  { field: 'status', title: 'Status', icon: 'pulse' },
];

const DIRECTION_OPTIONS = [
  { value: 'ascending', label: 'Ascending' },
  { value: 'descending', label: 'Descending' },
] as const;

export const SortSheet: FC = () => {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(selectSort);
  return (
    <BottomSheet
      title="Sort by"
      footer={
        <SegmentedControl
          label="Order"
          options={DIRECTION_OPTIONS}
          value={sort.direction}
          onChange={direction => dispatch(sortChanged({ direction }))}
        />
      }
    >
      <RowGroup>
        {FIELD_OPTIONS.map(({ field, ...row }) => (
          <ListRow
            key={field}
            {...row}
            isSelected={field === sort.field}
            onPress={() => dispatch(sortChanged({ field }))}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
};
