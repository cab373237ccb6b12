// Runs after the tour, and lays its screenshots out in sheets.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';
import { TOUR_DIRECTORY } from './StopRecorder';

const SHEET_DIRECTORY = path.join(TOUR_DIRECTORY, 'sheets');
const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px; margin: 0;
    padding: 12px; background: #c9ced6; font: bold 18px sans-serif }
  figure { margin: 0 }
  img { display: block }`;

/** The screenshots of each sheet, by the sheet's path. A sheet holds one area, state, language and size. */
function groupScreenshots() {
  const files = readdirSync(TOUR_DIRECTORY, { recursive: true }).filter(
    (file) => file.endsWith('.png') && !file.startsWith('sheets'),
  );
  const sheets = new Map();
  for (const directory of new Set(files.map(path.dirname))) {
    const siblings = files.filter((file) => path.dirname(file) === directory).sort();
    for (let number = 1; siblings.length > 0; number += 1) {
      sheets.set(
        path.join(SHEET_DIRECTORY, `${directory.replace(path.sep, '-')}-${number}.png`),
        siblings.splice(0, COLUMN_COUNT * ROW_COUNT).map((file) => path.join(TOUR_DIRECTORY, file)),
      );
    }
  }
  return sheets;
}

function isUpToDate(sheetPath, screenshots) {
  const getChangeTime = (file) => statSync(file).mtimeMs;
  // A screenshot added to the directory shifts the others between sheets.
  const sources = [...screenshots, path.dirname(screenshots[0])];
  return existsSync(sheetPath) && sources.every((file) => getChangeTime(file) < getChangeTime(sheetPath));
}

function renderFigure(file) {
  const source = `data:image/png;base64,${readFileSync(file, 'base64')}`;
  return `<figure><figcaption>${path.parse(file).name}</figcaption><img src="${source}"></figure>`;
}

test('contact sheets', async ({ page }) => {
  test.slow();
  for (const [sheetPath, screenshots] of groupScreenshots()) {
    if (isUpToDate(sheetPath, screenshots)) continue;
    await page.setContent(`<style>${SHEET_STYLE}</style>${screenshots.map(renderFigure).join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
  }
});
