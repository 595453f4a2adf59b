import { screen, within } from '@testing-library/react-native';
import { createDomain } from '../../dev/sampleData/createDomain';
import { advanceTime, renderApp } from '../helpers/renderApp';
import { installFakeClock } from '../helpers/testServices';
import { getRow, pressButton, pullToRefresh } from '../helpers/userActions';

installFakeClock();

test('7. pulling to refresh classifies a reachable and an unreachable domain', async () => {
  const { network } = await renderApp({
    domains: [
      createDomain({ name: 'up.com' }),
      createDomain({ name: 'down.com' }),
    ],
  });
  network.getResponse = ({ url }) =>
    url === 'https://up.com'
      ? { status: 200, delayMs: 142 }
      : { delayMs: Infinity };

  await pullToRefresh();
  await advanceTime(32_000);

  expect(
    within(getRow('up.com')).getByText('Online · 142 ms'),
  ).toBeOnTheScreen();
  expect(within(getRow('down.com')).getByText('Offline')).toBeOnTheScreen();
  for (const name of ['up.com', 'down.com']) {
    await pressButton(name);
    expect(screen.getByText('Last checked')).toBeOnTheScreen();
    expect(screen.getByText('Just now')).toBeOnTheScreen();
    await pressButton('Back');
  }
});

test('8. a check without a connection gives Unknown and a toast', async () => {
  const { network } = await renderApp({ domains: [createDomain()] });
  await pressButton('example.com');
  await pressButton('Check now');
  expect(screen.getByText('Online')).toBeOnTheScreen();
  network.isOnline = false;

  await pressButton('Check now');

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(
    screen.getByText('No connection, status not checked'),
  ).toBeOnTheScreen();
});
