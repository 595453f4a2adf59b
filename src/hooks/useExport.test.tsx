import { fireEvent, screen } from '@testing-library/react-native';
import { renderDomains } from '../../test/helpers/renderApp';
import { installFakeClock } from '../../test/helpers/testServices';
import { getButton, pressButton } from '../../test/helpers/userActions';

installFakeClock();

test('a calendar without events is not shared', async () => {
  const { files } = await renderDomains([{ expiryDate: '2026-01-01' }]);
  await pressButton('Settings');

  await pressButton('Export calendar');

  expect(screen.getByText('No upcoming renewals to export')).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

test('a double tap shares one file', async () => {
  const { files } = await renderDomains();
  await pressButton('Settings');

  fireEvent.press(getButton('Export CSV'));
  await pressButton('Export CSV');

  expect(files.sharedFiles).toHaveLength(1);
});
