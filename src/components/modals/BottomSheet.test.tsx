import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import { pressButton, queryHeading } from '../../../test/helpers/userActions';
import { BottomSheet } from './BottomSheet';

installFakeClock();

beforeEach(async () => {
  await renderDomains();
  await pressButton('Sort');
});

const dragSheet = async finalEvent => {
  const { gesture } = screen
    .UNSAFE_getByType(BottomSheet)
    .findByType(GestureDetector).props;
  fireGestureHandler(gesture, [
    { state: State.ACTIVE },
    { state: State.END, ...finalEvent },
  ]);
  await advanceTime();
};

test('a sheet hides the screen beneath it from screen readers', () => {
  expect(queryHeading('Sort by')).toBeOnTheScreen();
  expect(queryHeading('Domains')).not.toBeOnTheScreen();
});

test('pressing the backdrop closes the sheet', async () => {
  fireEvent.press(
    screen.getByTestId('backdrop', { includeHiddenElements: true }),
  );
  await advanceTime();

  expect(queryHeading('Sort by')).not.toBeOnTheScreen();
});

test.each([
  ['long', { translationY: 150, velocityY: 0 }],
  ['fast', { translationY: 30, velocityY: 1200 }],
])('a %s drag closes the sheet', async (_title, finalEvent) => {
  await dragSheet(finalEvent);

  expect(queryHeading('Sort by')).not.toBeOnTheScreen();
});

test('a short, slow drag leaves the sheet open', async () => {
  await dragSheet({ translationY: 30, velocityY: 100 });

  expect(queryHeading('Sort by')).toBeOnTheScreen();
});
