import { screen } from '@testing-library/react-native';
import { createDomain } from '../../dev/sampleData/createDomain';
import { renderApp } from '../../test/helpers/renderApp';
import { installFakeClock } from '../../test/helpers/testServices';
import { pullToRefresh } from '../../test/helpers/userActions';

installFakeClock();

test('a refresh explains that every check is switched off', async () => {
  await renderApp({ domains: [createDomain({ statusCheckEnabled: false })] });

  await pullToRefresh();

  expect(
    screen.getByText('“Check website” is off for every domain'),
  ).toBeOnTheScreen();
});
