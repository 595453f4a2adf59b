import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../helpers/browser/previewTest';
import {
  openScreenState,
  SCREEN_STATE_NAMES,
} from '../helpers/browser/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern the Tab key in a browser. A phone's screen reader does not use DOM focus.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

for (const stateName of SCREEN_STATE_NAMES) {
  test(`${stateName} has no axe violations`, async ({ app, page }) => {
    await openScreenState(app, stateName);

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      ),
    ).toEqual([]);
  });
}
