import { screen } from '@testing-library/react-native';
import { relaunchApp, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import { pressButton } from '../../../test/helpers/userActions';

installFakeClock();

const AUTO_CHECK_VALUES = { settings: { autoCheckOnLaunch: true } };

test('by default, a launch sends no request', async () => {
  const { network } = await renderDomains();

  expect(network.requests).toEqual([]);
});

test('auto-check skips domains whose check is off', async () => {
  const { network } = await renderDomains(
    [{}, { name: 'parked.com', statusCheckEnabled: false }],
    AUTO_CHECK_VALUES,
  );

  expect(screen.getByText('Online · 100 ms')).toBeOnTheScreen();
  expect(network.requests).toMatchObject([{ url: 'https://example.com' }]);
});

test.each([
  [4, 1],
  [6, 2],
])(
  'after a relaunch %i minutes later, auto-check has a request count of %i',
  async (minuteCount, expectedCount) => {
    const services = await renderDomains([{}], AUTO_CHECK_VALUES);
    jest.setSystemTime(Date.now() + minuteCount * 60_000);

    await relaunchApp(services);

    expect(services.network.requests).toHaveLength(expectedCount);
  },
);

test('a launch deletes the files of earlier exports', async () => {
  const services = await renderDomains();
  await pressButton('Settings');
  await pressButton('Export JSON');
  expect(services.files.sharedFiles).toHaveLength(1);

  await relaunchApp(services);

  expect(services.files.sharedFiles).toEqual([]);
});
