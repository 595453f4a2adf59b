import { screen } from '@testing-library/react-native';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  pullToRefresh,
  setForeground,
} from '../../../test/helpers/userActions';

installFakeClock(new Date(2027, 0, 9, 23, 59, 55));

test('days left and the expiry counts update at midnight', async () => {
  await renderDomains([{ expiryDate: '2027-01-09' }]);
  expect(screen.getByText('Today')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByText('Expired yesterday')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'Expired, 1 domain' }),
  ).toBeOnTheScreen();
});

test('days left updates on return to the foreground', async () => {
  const services = await renderDomains();
  await setForeground(services, false);

  jest.setSystemTime(new Date(2027, 0, 19, 12));
  await setForeground(services, true);

  expect(screen.getByText('30 days')).toBeOnTheScreen();
});

test('leaving the foreground during a check keeps the earlier result', async () => {
  const services = await renderDomains([{}], {
    settings: { autoCheckOnLaunch: true },
  });
  services.network.getResponse = () => ({ delayMs: 100 });
  await pullToRefresh();

  await setForeground(services, false);
  await advanceTime(2000);

  expect(screen.getByText('Online · 100 ms')).toBeOnTheScreen();
});
