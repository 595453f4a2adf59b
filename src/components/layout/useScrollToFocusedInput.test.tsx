import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { renderApp } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import { pressButton } from '../../../test/helpers/userActions';

installFakeClock();

const INPUT_HEIGHT = 48;
const VIEWPORT_HEIGHT = 300;
const { scrollTo } = ScrollView.prototype;

beforeEach(async () => {
  await renderApp();
  await pressButton('Add');
  scrollTo.mockClear();
});

/** Jest has no layout, so the input reports `top` and `height` as its position. */
const focusInput = (top, height = INPUT_HEIGHT) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, top, 300, height),
  });
  const [scrollView] = screen.UNSAFE_getAllByType(ScrollView).slice(-1);
  fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  fireEvent(scrollView, 'focus');
};

const emitKeyboardEvent = eventName =>
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a covered input scrolls into view when the keyboard opens', () => {
  focusInput(700);
  expect(scrollTo).not.toHaveBeenCalled();

  emitKeyboardEvent('keyboardDidShow');

  const [{ y: offset }] = scrollTo.mock.lastCall;
  expect(offset).toBeLessThan(700);
  expect(offset + VIEWPORT_HEIGHT).toBeGreaterThan(700 + INPUT_HEIGHT);
});

test('an input that is already visible does not scroll', () => {
  emitKeyboardEvent('keyboardDidShow');

  focusInput(20);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input taller than the viewport scrolls to its top edge', () => {
  emitKeyboardEvent('keyboardDidShow');

  focusInput(700, 2 * VIEWPORT_HEIGHT);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 700 });
});
