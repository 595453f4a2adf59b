import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createDomain } from '../../dev/sampleData/createDomain';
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

/** Like `renderApp`, with one stored domain for each set of `createDomain` overrides. */
export const renderDomains = (overridesList = [{}], storedValues = {}) =>
  renderApp({ domains: overridesList.map(createDomain), ...storedValues });

export const relaunchApp = services => {
  screen.unmount();
  return launchApp(services);
};
