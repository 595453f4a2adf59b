import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/spacing';
import { useBottomPadding } from './useBottomPadding';

const BOTTOM_INSET = 34;

const emitKeyboardEvent = eventName =>
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));

describe.each([
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
])('on %s', (platform, showEvent, hideEvent) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    useSafeAreaInsets.mockReturnValue({ bottom: BOTTOM_INSET });
  });

  test(`${showEvent} removes the inset`, () => {
    const { result } = renderHook(useBottomPadding);

    emitKeyboardEvent(showEvent);

    expect(result.current).toBe(spacing.md);
  });

  test(`${hideEvent} restores the inset`, () => {
    const { result } = renderHook(useBottomPadding);
    emitKeyboardEvent(showEvent);

    emitKeyboardEvent(hideEvent);

    expect(result.current).toBe(spacing.md + BOTTOM_INSET);
  });
});
