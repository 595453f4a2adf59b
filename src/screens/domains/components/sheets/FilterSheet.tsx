import type { FC } from 'react';
import { ChipChoice } from '../../../../components/forms/ChipChoice';
import { FieldPair } from '../../../../components/forms/FieldPair';
import { SelectField } from '../../../../components/forms/SelectField';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import {
  useCurrentOverlay,
  useOverlays,
} from '../../../../components/modals/overlayContext';
import { SearchableMenuSheet } from '../../../../components/modals/SearchableMenuSheet';
import { Button } from '../../../../components/ui/Button';
import { TextButton } from '../../../../components/ui/TextButton';
import { EXPIRY_STATE_LABELS } from '../../../../rules/expiry';
import { NO_REGISTRAR_LABEL } from '../../../../rules/list/segments';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectRegistrarSegments,
  selectTagSegments,
} from '../../../../state/selectors/domainSelectors';
import {
  selectFilter,
  selectVisibleDomains,
} from '../../../../state/selectors/listSelectors';
import {
  filterChanged,
  filterReplaced,
} from '../../../../state/slices/listSlice';
import { STATUS_COLORS } from '../../../../theme/colors';
import { CATEGORIES } from '../../../../types/domain';
import type { DomainFilter, Segment } from '../../../../types/list';
import { STATUSES } from '../../../../types/status';
import { formatCount, formatInteger } from '../../../../utils/formatNumber';

const EXPIRY_OPTIONS = (['active', 'expiringSoon', 'expired'] as const).map(
  value => ({ value, label: EXPIRY_STATE_LABELS[value] }),
);
const STATUS_OPTIONS = STATUSES.map(value => ({
  value,
  label: value,
  dotColor: STATUS_COLORS[value],
}));
const CATEGORY_OPTIONS = CATEGORIES.map(value => ({ value, label: value }));

export const FilterSheet: FC = () => {
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlays();
  const { closeOverlay } = useCurrentOverlay();
  const filter = useAppSelector(selectFilter);
  const registrars = useAppSelector(selectRegistrarSegments);
  const tags = useAppSelector(selectTagSegments);
  const matchCount = useAppSelector(
    state => selectVisibleDomains(state).length,
  );

  const changeFilter = (criteria: DomainFilter): void => {
    dispatch(filterChanged(criteria));
  };
  const chooseSegment = (
    title: string,
    searchLabel: string,
    segments: Segment[],
  ): void => {
    const items = segments.map(segment => ({
      title: segment.label,
      value: formatInteger(segment.count),
      onPress: () => changeFilter(segment.filter),
    }));
    openOverlay(
      <SearchableMenuSheet
        title={title}
        searchLabel={searchLabel}
        items={items}
      />,
    );
  };

  return (
    <BottomSheet
      title="Filter"
      headerAction={
        <TextButton
          label="Clear filters"
          onPress={() => dispatch(filterReplaced({}))}
        />
      }
      footer={
        <Button
          label={`Show ${formatCount(matchCount, 'domain')}`}
          onPress={closeOverlay}
        />
      }
    >
      <ChipChoice
        label="Expiry"
        options={EXPIRY_OPTIONS}
        value={filter.expiryState}
        onChange={expiryState => changeFilter({ expiryState })}
      />
      <ChipChoice
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => changeFilter({ status })}
      />
      <ChipChoice
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={category => changeFilter({ category })}
      />
      <FieldPair>
        <SelectField
          label="Registrar"
          placeholder="All"
          value={
            filter.registrar === undefined
              ? null
              : (filter.registrar ?? NO_REGISTRAR_LABEL)
          }
          onPress={() =>
            chooseSegment('Registrar', 'Search registrars', registrars)
          }
          onClear={() => changeFilter({ registrar: undefined })}
        />
        <SelectField
          label="Tag"
          placeholder="All"
          value={filter.tag ?? null}
          onPress={() => chooseSegment('Tag', 'Search tags', tags)}
          onClear={() => changeFilter({ tag: undefined })}
        />
      </FieldPair>
    </BottomSheet>
  );
};
