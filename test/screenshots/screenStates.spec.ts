import { test } from '../helpers/browser/previewTest';
import {
  openScreenState,
  SCREEN_STATE_NAMES,
} from '../helpers/browser/screenStates';

const DEVICES = {
  regular: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
  tablet: { viewport: { width: 1024, height: 768 }, fontScale: 1 },
};

// These are also captured in a window that is tall enough for all their content.
const LONG_STATES =
  /^(statistics-(one|many|cost|large|extreme)|(form|detail)-extreme|form-add|settings-default|import-columns)$/;

const measureOverflow = () =>
  Math.max(
    ...[...document.querySelectorAll('div')]
      .filter(
        element =>
          !element.closest('[aria-hidden=true]') &&
          getComputedStyle(element).overflowY === 'auto',
      )
      .map(element => element.scrollHeight - element.clientHeight),
  );

for (const [deviceName, { viewport, fontScale }] of Object.entries(DEVICES)) {
  for (const stateName of SCREEN_STATE_NAMES) {
    test(`${deviceName} ${stateName}`, async ({ app, page }) => {
      const captureBothThemes = async directory => {
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await app.waitForTransitions();
          await page.screenshot({
            path: `build/screenshots/${directory}/${stateName}.${colorScheme}.png`,
          });
        }
      };
      app.fontScale = fontScale;
      await page.setViewportSize(viewport);
      await openScreenState(app, stateName);
      await captureBothThemes(deviceName);

      if (LONG_STATES.test(stateName)) {
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + (await page.evaluate(measureOverflow)),
        });
        await captureBothThemes(`${deviceName}/full-height`);
      }
    });
  }
}
