import { ScrollView } from 'react-native';
import {
  installAndroidPlatform,
  pressAndroidBack,
} from '../../../test/helpers/androidPlatform';
import { renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getButton,
  pressButton,
  queryHeading,
} from '../../../test/helpers/userActions';

installFakeClock();
installAndroidPlatform();

beforeEach(() => renderDomains());

test.each(['Domains', 'Statistics', 'Settings'])(
  'pressing the active %s tab scrolls to the top',
  async tab => {
    await pressButton(tab);
    expect(getButton(tab)).toBeSelected();
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton(tab);

    expect(ScrollView.prototype.scrollTo.mock.calls).toMatchObject([
      [{ y: 0 }],
    ]);
  },
);

describe('Android back', () => {
  test.each([
    [
      ['Filter', 'Tag, All'],
      ['Filter', 'Domains'],
    ],
    [
      ['example.com', 'Delete'],
      ['example.com', 'Domains'],
    ],
    [
      ['example.com', 'Edit', 'Currency, USD'],
      ['Edit domain', 'example.com', 'Domains'],
    ],
    [
      ['More actions', 'Select', 'Select all', 'Edit'],
      ['Select', 'Domains'],
    ],
    [
      ['Settings', 'Scheduled reminders, 4'],
      ['Settings', 'Domains'],
    ],
  ])('after %j returns through %j', async (buttonNames, expectedHeadings) => {
    for (const name of buttonNames) {
      await pressButton(name);
    }

    for (const heading of expectedHeadings) {
      await pressAndroidBack();
      expect(queryHeading(heading)).toBeOnTheScreen();
    }
  });

  test('exits the app from the list', async () => {
    expect(await pressAndroidBack()).toBe(false);
  });
});
