import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { installAndroidPlatform } from '../../../test/helpers/androidPlatform';
import { installFakeClock } from '../../../test/helpers/testServices';
import { ToastHost } from './ToastHost';

installFakeClock();
installAndroidPlatform();

test('toasts stay above the Android keyboard', async () => {
  render(<ToastHost />);
  await act(() =>
    screen.root.props.onLayout({
      persist: jest.fn(),
      nativeEvent: { layout: { y: 0, height: 800 } },
    }),
  );

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 500 },
    }),
  );

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
