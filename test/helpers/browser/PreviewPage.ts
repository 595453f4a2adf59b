import escapeRegExp from 'lodash/escapeRegExp';

/** Drives the app in the browser preview as a user would. */
export class PreviewPage {
  constructor(page) {
    this.page = page;
    this.fontScale = 1;
  }

  async openScenario(scenario) {
    await this.page.goto(
      `/phone?scenario=${scenario}&fontScale=${this.fontScale}`,
    );
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getRow(name) {
    const label = new RegExp(`^${escapeRegExp(name)}, `);
    return this.getControl('button', label).or(
      this.getControl('checkbox', label),
    );
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getControl('button', name).first().click();
    }
  }

  async selectOption(name) {
    await this.getControl('radio', name).click();
  }

  async openTab(name) {
    await this.getControl('tab', name).click();
  }

  async typeText(label, text) {
    await this.getControl('textbox', label).fill(text);
  }

  async pickDate(label, date) {
    await this.pressButtons(new RegExp(`^${label},`));
    await this.typeText('Date', date);
    await this.pressButtons('Done');
  }

  async chooseFile(buttonName, fileName, content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (
      await fileChooser
    ).setFiles({
      name: fileName,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    });
  }

  async dragElement(locator, offsetX, offsetY) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + offsetX,
      y + height / 2 + offsetY,
      { steps: 12 },
    );
    await this.page.mouse.up();
  }

  async swipeRow(name, direction) {
    await this.dragElement(
      this.getRow(name),
      direction === 'left' ? -150 : 100,
      0,
    );
  }

  /** Resolves once no element has changed for longer than a frame of any transition. */
  async waitForTransitions() {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      let previousHtml;
      while (previousHtml !== document.body.innerHTML) {
        previousHtml = document.body.innerHTML;
        await new Promise(resolve =>
          setTimeout(() => requestAnimationFrame(resolve), 200),
        );
      }
    });
  }
}
