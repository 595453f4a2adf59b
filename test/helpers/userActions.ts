import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { RefreshControl } from 'react-native';
import { advanceTime } from './renderApp';

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const pressButton = name => pressControl('button', name);

export const getButton = name => screen.getByRole('button', { name });

export const queryHeading = name => screen.queryByRole('heading', { name });

export const setSwitch = async (label, value) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
};

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const pickDate = async (label, date) => {
  await pressButton(new RegExp(`^${label},`));
  await typeText('Date', date);
  await pressButton('Done');
};

/** Starts on the Domains tab, and ends after pressing Save. */
export const addDomain = async ({ name, expiryDate, cost = '' }) => {
  await pressButton(/^Add( domain)?$/);
  await typeText('Domain name', name);
  await pickDate('Expiry date', expiryDate);
  await typeText('Cost', cost);
  await pressButton('Save');
};

export const getRow = name =>
  screen.getByLabelText(new RegExp(`^${escapeRegExp(name)}, `));

/** From the top. FlashList recycles rows, so their order in the tree is not their order on screen. */
export const getRowNames = () =>
  screen
    .UNSAFE_getByProps({ testID: 'domain-list' })
    .props.data.map(domain => domain.name);

export const swipeRow = async (name, direction = 'left') => {
  fireEvent(getRow(name), 'swipeableWillOpen', direction);
  await advanceTime();
};

export const longPressRow = async name => {
  fireEvent(getRow(name), 'longPress');
  await advanceTime();
};

/** Runs an action as a screen reader does. */
export const runRowAction = async (name, actionName) => {
  fireEvent(getRow(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
};

/** Jest has no layout, so a swipe never moves the row and `press` would find the button covered. */
export const pressSwipeAction = async label => {
  fireEvent(screen.getByRole('button', { name: label }), 'testOnly_onPress');
  await advanceTime();
};

export const pullToRefresh = async () => {
  const refreshControl = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(control => !isHiddenFromAccessibility(control));
  fireEvent(refreshControl, 'refresh');
  await advanceTime(0);
};

/** Starts on the Settings tab, and ends on the preview sheet or the refusal. */
export const pickJsonFile = async (services, text) => {
  services.files.pickResult = { kind: 'picked', fileName: 'backup.json', text };
  await pressButton('Import JSON');
};

export const setForeground = async ({ lifecycle }, isInForeground) => {
  act(() => lifecycle.setForeground(isInForeground));
  await advanceTime();
};

export const tapFirstReminder = async ({ notifier }) => {
  act(() => notifier.tapNotification(notifier.listPending()[0].id));
  await advanceTime();
};
