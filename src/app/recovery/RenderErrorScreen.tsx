import type { FC } from 'react';
import { AsyncButton } from '../../components/ui/AsyncButton';
import { Button } from '../../components/ui/Button';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectHasDomains } from '../../state/selectors/domainSelectors';
import { exportDomains } from '../../state/thunks/exportThunks';
import { displayExportFailure } from '../../utils/toast';
import { RecoveryLayout } from './RecoveryLayout';

interface Props {
  onRetry: () => void;
}

export const RenderErrorScreen: FC<Props> = ({ onRetry }) => {
  const dispatch = useAppDispatch();
  const hasDomains = useAppSelector(selectHasDomains);
  return (
    <RecoveryLayout
      title="Something went wrong"
      message="Dotkeep couldn’t show this screen. Your saved domains are safe."
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
      {hasDomains && (
        <AsyncButton
          label="Export JSON"
          icon="share-outline"
          variant="outlined"
          onPress={() =>
            dispatch(exportDomains('json')).catch(displayExportFailure)
          }
        />
      )}
    </RecoveryLayout>
  );
};
