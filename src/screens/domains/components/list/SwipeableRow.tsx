import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { FC, ReactElement, ReactNode, RefObject } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { SwipeButton } from './SwipeButton';
import type { SwipeAction } from './SwipeButton';

interface Props {
  /** Changes when the list recycles this row for another item. */
  itemKey: string;
  leadingActions: SwipeAction[];
  trailingActions: SwipeAction[];
  /** Shared by all rows, so that opening one closes the other. */
  closeOpenRowRef: RefObject<(() => void) | null>;
  contentStyle: ViewStyle;
  children: ReactNode;
}

const BUTTON_WIDTH = 80;

export const SwipeableRow: FC<Props> = ({
  itemKey,
  leadingActions,
  trailingActions,
  closeOpenRowRef,
  contentStyle,
  children,
}) => {
  const swipeableRef = useRef<SwipeableMethods>(null);

  const [swipeDirection, setSwipeDirection] =
    useRecyclingState<SwipeDirection | null>(null, [itemKey]);

  const closeRow = useCallback((): void => swipeableRef.current?.close(), []);

  // A recycled row would otherwise show its open actions on another item.
  useLayoutEffect(() => {
    if (closeOpenRowRef.current === closeRow) {
      closeOpenRowRef.current = null;
      swipeableRef.current?.reset();
      // `reset` leaves the tap-to-close gesture enabled, which would consume the next tap.
      closeRow();
    }
  }, [closeOpenRowRef, closeRow, itemKey]);

  const revealActions = (direction: SwipeDirection): void => {
    if (closeOpenRowRef.current !== closeRow) {
      closeOpenRowRef.current?.();
      closeOpenRowRef.current = closeRow;
    }
    setSwipeDirection(direction);
  };

  const runAction = (action: SwipeAction): void => {
    closeRow();
    action.onPress();
  };

  // The buttons mount only once a swipe starts, but the swipe needs their width before that.
  const renderActions = (
    actions: SwipeAction[],
    revealDirection: SwipeDirection,
  ): ReactElement => (
    <View
      style={[
        styles.actions,
        revealDirection === SwipeDirection.RIGHT
          ? styles.leading
          : styles.trailing,
        { width: actions.length * BUTTON_WIDTH },
      ]}
    >
      {swipeDirection === revealDirection &&
        actions.map(action => (
          <SwipeButton
            key={action.label}
            {...action}
            onPress={() => runAction(action)}
          />
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      leftThreshold={40}
      rightThreshold={40}
      renderLeftActions={() =>
        renderActions(leadingActions, SwipeDirection.RIGHT)
      }
      renderRightActions={() =>
        renderActions(trailingActions, SwipeDirection.LEFT)
      }
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableWillOpen={revealActions}
      onSwipeableClose={() => setSwipeDirection(null)}
      containerStyle={layout.readableWidth}
      childrenContainerStyle={contentStyle}
    >
      {children}
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  leading: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  trailing: { marginLeft: -spacing.sm, marginRight: spacing.lg },
});
