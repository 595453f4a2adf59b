import type { FC, ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

export const RecoveryLayout: FC<Props> = props => (
  <Screen>
    <ScrollContent>
      <EmptyState
        illustration={<IconCircle icon="warning" accent="danger" size={88} />}
        {...props}
      />
    </ScrollContent>
  </Screen>
);
