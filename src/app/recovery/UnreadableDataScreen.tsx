import type { FC } from 'react';
import { AsyncButton } from '../../components/ui/AsyncButton';
import { useAppDispatch } from '../../state/hooks';
import { loadStoredData } from '../../state/thunks/storedDataThunks';
import { RecoveryLayout } from './RecoveryLayout';

export const UnreadableDataScreen: FC = () => {
  const dispatch = useAppDispatch();
  return (
    <RecoveryLayout
      title="Couldn’t open your domains"
      message="Your phone’s storage didn’t respond. Nothing has been changed. If this keeps happening, restart your phone."
    >
      <AsyncButton
        label="Try again"
        icon="refresh"
        onPress={() => dispatch(loadStoredData())}
      />
    </RecoveryLayout>
  );
};
