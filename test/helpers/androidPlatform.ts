import { act } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler, Platform } from 'react-native';
import { advanceTime } from './renderApp';

const backHandlers = [];

/** Runs each test of the enclosing block as on Android, which `pressAndroidBack` needs. */
export const installAndroidPlatform = () => {
  let platformOverride;
  beforeEach(() => {
    platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    // Jest resolves the iOS BackHandler, which registers nothing.
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_eventName, handler) => {
        backHandlers.unshift(handler);
        return { remove: () => pull(backHandlers, handler) };
      });
  });
  afterEach(() => platformOverride.restore());
};

/** Resolves with false if no handler consumed the press, so that Android would exit the app. */
export const pressAndroidBack = async () => {
  const isHandled = await act(async () =>
    backHandlers.some(handler => handler()),
  );
  await advanceTime();
  return isHandled;
};
