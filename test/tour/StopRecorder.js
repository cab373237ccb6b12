import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const TOUR_DIRECTORY = 'build/tour';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
/** Two small screens high, so that it also shows what is below the fold. */
const LARGE_TEXT_VIEWPORT = { width: 360, height: 1280 };
/** react-native-web has no font scale. It marks each text with `dir`, and icons are `aria-hidden`. */
const LARGE_TEXT_STYLE = '[dir="auto"]:not([aria-hidden="true"]) { zoom: 1.3 }';
/** i18next renders the key of a message that is missing. */
const MESSAGE_KEY_PATTERN = /^[a-z]+[A-Za-z]*(\.\w+)+$/gm;

/** Saves one stop's screen as `<area>/<state>-<language>-<width>/<name>.png`. */
export class StopRecorder {
  constructor(page, { area, name }) {
    Object.assign(this, { page, area, name });
  }

  /** Waits for three frames in a row with no query or image loading, since one reply may start another request. */
  waitForQueries() {
    return this.page.evaluate(async () => {
      for (let idleFrameCount = 0; idleFrameCount < 3;) {
        await new Promise(requestAnimationFrame);
        const isIdle =
          window.preview.queryClient.isFetching() === 0 &&
          [...document.images].every((image) => image.complete);
        idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
      }
    });
  }

  async captureState(state) {
    await this.#saveScreenshots(state, VIEWPORTS);
    const text = await this.page.locator('body').innerText();
    expect.soft(text.match(MESSAGE_KEY_PATTERN), `message keys in the ${state} state`).toBeNull();
    expect.soft(await this.#listSeriousFindings(), `axe findings in the ${state} state`).toEqual([]);
  }

  async captureLargeText() {
    const style = await this.page.addStyleTag({ content: LARGE_TEXT_STYLE });
    await this.#saveScreenshots('large-text', [LARGE_TEXT_VIEWPORT]);
    await style.evaluate((element) => element.remove());
  }

  /** Ends in English, which the checks that follow expect. */
  async #saveScreenshots(state, viewports) {
    for (const viewport of viewports) {
      await this.page.setViewportSize(viewport);
      for (const language of ['hi', 'en']) {
        await this.page.evaluate(async (code) => {
          await window.preview.setLanguage(code);
          // A list measures its rows in one frame and moves them in the next.
          for (let frameCount = 0; frameCount < 3; frameCount += 1) await new Promise(requestAnimationFrame);
        }, language);
        const directory = `${TOUR_DIRECTORY}/${this.area}/${state}-${language}-${viewport.width}`;
        await this.page.screenshot({ path: `${directory}/${this.name}.png` });
      }
    }
  }

  async #listSeriousFindings() {
    // The legacy mode opens no second page, and differs only for cross-origin frames, which the app lacks.
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode().options({ resultTypes: ['violations'] });
    return (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
  }
}
