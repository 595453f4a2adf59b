import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePicker } from './createDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 9, 12);
const SELECTED_DATE = new Date(2028, 1, 29, 12);

describe('on Android', () => {
  const openDialog = mode => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const result = createDateTimePicker().openDialog(mode, INITIAL_DATE);
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    return { result, options };
  };

  test.each(['date', 'time'])(
    'opens the %s dialog at the given value',
    mode => {
      expect(openDialog(mode).options).toMatchObject({
        mode,
        value: INITIAL_DATE,
      });
    },
  );

  test('resolves with the selected date', async () => {
    const { result, options } = openDialog('date');

    options.onValueChange({}, SELECTED_DATE);

    expect(await result).toBe(SELECTED_DATE);
  });

  test('resolves with null when dismissed', async () => {
    const { result, options } = openDialog('date');

    options.onDismiss();

    expect(await result).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    const { result, options } = openDialog('date');

    options.onError(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
});

describe('on iOS', () => {
  const renderPicker = props => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { Picker } = createDateTimePicker();
    render(<Picker value={INITIAL_DATE} accentColor="green" {...props} />);
    const [nativeProps] = NativePicker.mock.lastCall;
    return nativeProps;
  };

  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('renders mode %s with the %s display', (mode, display) => {
    expect(renderPicker({ mode })).toMatchObject({
      mode,
      display,
      value: INITIAL_DATE,
      accentColor: 'green',
    });
  });

  test('passes the selected date to onChange', () => {
    const onChange = jest.fn();

    renderPicker({ mode: 'date', onChange }).onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
