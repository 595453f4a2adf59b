import { act, fireEvent, screen } from '@testing-library/react-native';
import { generatePortfolio } from '../../dev/sampleData/generatePortfolio';
import {
  advanceTime,
  renderApp,
  renderDomains,
} from '../../test/helpers/renderApp';
import { installFakeClock } from '../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  runRowAction,
} from '../../test/helpers/userActions';

installFakeClock();

/** Renders the effects of the press, but stops before the next frame. */
const pressWithoutFrame = name =>
  act(async () => {
    fireEvent.press(getButton(name));
  });

describe('with 1,000 domains', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ domains: generatePortfolio(1000) });
  });

  test('the dialog is shown before an export starts, and closes after it', async () => {
    await pressButton('Settings');

    await pressWithoutFrame('Export CSV');
    expect(screen.getByText('Exporting…')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toHaveLength(0);

    await advanceTime();
    expect(screen.queryByText('Exporting…')).not.toBeOnTheScreen();
    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('the dialog is shown before a write starts', async () => {
    await runRowAction(getRowNames()[0], 'Delete');

    await pressWithoutFrame('Delete');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(getRowNames()).toHaveLength(1000);

    await advanceTime();
    expect(getRowNames()).toHaveLength(999);
  });
});

test('a small portfolio is exported without a dialog', async () => {
  const { files } = await renderDomains();
  await pressButton('Settings');

  await pressWithoutFrame('Export CSV');

  expect(screen.queryByText('Exporting…')).not.toBeOnTheScreen();
  expect(files.sharedFiles).toHaveLength(1);
});

test('the dialog is shown before any file is read', async () => {
  const { files } = await renderApp();
  const pickTextFile = jest.spyOn(files, 'pickTextFile');

  await pressWithoutFrame('Import');

  expect(screen.getByText('Reading the file…')).toBeOnTheScreen();
  expect(pickTextFile).not.toHaveBeenCalled();
});
