import { fireEvent, render, screen } from '@testing-library/react-native';
import { RowPressable } from './RowPressable';

const renderPressable = props => {
  render(<RowPressable label="example.com" {...props} />);
  return screen.getByLabelText('example.com');
};

test('the native view receives the label', () => {
  expect(renderPressable()).toHaveProp('accessibilityLabel', 'example.com');
});

test('a TalkBack press at the origin calls onPress', () => {
  const onPress = jest.fn();
  const pressable = renderPressable({ onPress });
  fireEvent(pressable, 'layout', {
    nativeEvent: { layout: { width: 358, height: 88 } },
  });

  fireEvent(pressable, 'buttonPressIn', { nativeEvent: { x: 0, y: 0 } });
  fireEvent(pressable, 'buttonPress', { nativeEvent: { x: 0, y: 0 } });

  expect(onPress).toHaveBeenCalledTimes(1);
});
