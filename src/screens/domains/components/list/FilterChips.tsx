import type { FC } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/ui/Chip';
import { EXPIRY_STATE_LABELS } from '../../../../rules/expiry';
import { describeFilter } from '../../../../rules/list/describeFilter';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectExpiryCounts,
  selectFilter,
} from '../../../../state/selectors/listSelectors';
import { filterChanged } from '../../../../state/slices/listSlice';
import { EXPIRY_ACCENTS } from '../../../../theme/domainAppearance';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import type { ExpiryState } from '../../../../types/domain';
import { formatCount } from '../../../../utils/formatNumber';

const EXPIRY_STATES: ExpiryState[] = ['expiringSoon', 'expired', 'active'];

/** The expiry chips, then a removable chip for each other criterion. */
export const FilterChips: FC = () => {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const counts = useAppSelector(selectExpiryCounts);
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.expiryChips}
        contentContainerStyle={styles.expiryChipsContent}
      >
        <Chip
          role="radio"
          label="All domains"
          text="All"
          isHighlighted={filter.expiryState === undefined}
          onPress={() => dispatch(filterChanged({ expiryState: undefined }))}
        />
        {EXPIRY_STATES.map(expiryState => (
          <Chip
            key={expiryState}
            role="radio"
            label={`${EXPIRY_STATE_LABELS[expiryState]}, ${formatCount(counts[expiryState], 'domain')}`}
            text={EXPIRY_STATE_LABELS[expiryState]}
            count={counts[expiryState]}
            countColor={
              counts[expiryState] > 0 ? EXPIRY_ACCENTS[expiryState] : 'neutral'
            }
            isHighlighted={filter.expiryState === expiryState}
            onPress={() => dispatch(filterChanged({ expiryState }))}
          />
        ))}
      </ScrollView>
      <View style={layout.chipRow}>
        {describeFilter(filter).map(({ key, label }) => (
          <Chip
            key={key}
            label={`Remove filter ${label}`}
            text={label}
            trailingIcon="close"
            isHighlighted
            onPress={() => dispatch(filterChanged({ [key]: undefined }))}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // Scrolls from one edge of the screen to the other.
  expiryChips: { marginTop: spacing.sm, marginHorizontal: -spacing.lg },
  expiryChipsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
