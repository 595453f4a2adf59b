import type { ComponentProps, FC } from 'react';
import { Button } from './Button';
import { useAsyncAction } from './useAsyncAction';

interface Props extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isBusy'
> {
  onPress: () => Promise<unknown>;
}

/** Shows a spinner, and ignores presses, until `onPress` settles. */
export const AsyncButton: FC<Props> = ({ onPress, ...buttonProps }) => {
  const [runAction, isRunning] = useAsyncAction(onPress);
  return <Button {...buttonProps} onPress={runAction} isBusy={isRunning} />;
};
