import { expect } from '@playwright/test';

/** One person's window, driven by what they can see and read. */
export class Phone {
  constructor(page) {
    this.page = page;
    this.tapCount = 0;
  }

  /** The topmost visible control with this role and name: a string matches the whole name. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  #click(locator) {
    this.tapCount += 1;
    return locator.click();
  }

  tap(name, role) {
    return this.#click(this.getControl(name, role));
  }

  openTab(name) {
    return this.#click(this.page.getByRole('tablist').last().getByRole('tab', { name, exact: true }));
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Answers the confirmation dialog. */
  confirm(label) {
    return this.#click(this.page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }));
  }

  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  async chooseCity(label, name) {
    await this.tap(label);
    await this.fill('Search city, port or depot', name);
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }

  /** expo-camera's web build reports that it is ready before the video has a frame. */
  async pressShutter() {
    await expect(this.page.locator('video')).toHaveJSProperty('readyState', 4);
    await this.tap('Take photo');
  }

  async takePhoto() {
    await this.tap('Add photo');
    await this.pressShutter();
    await expect(this.getControl('Remove photo')).toBeVisible();
  }

  async drawSignature() {
    await this.tap('Tap to sign');
    const pad = this.getControl('Signature pad', 'img');
    await pad.hover({ position: { x: 60, y: 140 } });
    const { x, y } = await pad.boundingBox();
    await this.page.mouse.down();
    for (let step = 0; step < 24; step += 1)
      await this.page.mouse.move(x + 60 + step * 9, y + 120 + Math.sin(step) * 40);
    await this.page.mouse.up();
    await this.tap('Done');
  }

  /** Saves the screen as build/screenshots/`name`.png when SCREENSHOTS is set. */
  async capture(name) {
    if (!process.env.SCREENSHOTS) return;
    await this.page.waitForTimeout(700);
    await this.page.screenshot({ path: `build/screenshots/${name}.png` });
  }
}
