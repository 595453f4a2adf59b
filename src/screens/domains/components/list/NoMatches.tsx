import type { FC } from 'react';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { useAppDispatch } from '../../../../state/hooks';
import { filterReplaced } from '../../../../state/slices/listSlice';

export const NoMatches: FC = () => {
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      illustration={<IconCircle icon="search" accent="primary" size={88} />}
      title="No matches"
      message="No domain fits this search or filter."
    >
      <Button
        label="Clear filters"
        variant="outlined"
        onPress={() => dispatch(filterReplaced({}))}
      />
    </EmptyState>
  );
};
