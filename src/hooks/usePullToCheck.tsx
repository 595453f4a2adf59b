import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { checkAllDomains } from '../state/thunks/statusThunks';
import { useTheme } from '../theme/themes';
import { useRunCheck } from './useRunCheck';

/** A refresh control that checks all domains. */
export const usePullToCheck = (): ReactElement<RefreshControlProps> => {
  const { colors } = useTheme();
  const runCheck = useRunCheck();
  return (
    <RefreshControl
      // A run can take minutes, so the progress bar replaces this spinner at once.
      refreshing={false}
      onRefresh={() => runCheck(checkAllDomains())}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
