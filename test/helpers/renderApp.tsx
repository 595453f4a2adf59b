import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from './testServices';

/** Runs timers and promises. The default outlasts a transition but not a toast. */
export const advanceTime = (durationMs = 300) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const launchApp = async services => {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
};

/** Launches the app on fakes that hold `storedValues`, and returns the fakes. Needs `installFakeClock`. */
export const renderApp = storedValues =>
  launchApp(createTestServices(storedValues));
