import type { FC } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../state/hooks';
import { selectHasDomains } from '../../state/selectors/domainSelectors';
import { selectIsSelecting } from '../../state/selectors/listSelectors';
import { DomainList } from './components/list/DomainList';
import { EmptyPortfolio } from './components/list/EmptyPortfolio';
import { SelectionBar } from './components/selection/SelectionBar';

export const DomainListScreen: FC = () => {
  const hasDomains = useAppSelector(selectHasDomains);
  const isSelecting = useAppSelector(selectIsSelecting);
  return (
    <Screen>
      {hasDomains ? <DomainList /> : <EmptyPortfolio />}
      {isSelecting && <SelectionBar />}
    </Screen>
  );
};
