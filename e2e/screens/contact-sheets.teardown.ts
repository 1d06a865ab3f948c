import { readdirSync, readFileSync } from 'node:fs';
import { test } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_WIDTH = 1900;

function renderFigure(directory: string, fileName: string) {
  const image = readFileSync(`${OUTPUT_DIRECTORY}/${directory}/${fileName}`, 'base64');
  return `<figure style="margin:0"><figcaption>${fileName}</figcaption><img style="width:100%" src="data:image/png;base64,${image}"></figure>`;
}

test('write the contact sheets', async ({ page }) => {
  test.setTimeout(600_000);
  await page.setViewportSize({ width: SHEET_WIDTH, height: 600 });
  const directories = readdirSync(OUTPUT_DIRECTORY).filter((name) => !name.endsWith('.png'));

  for (const directory of directories) {
    const columnCount = directory.startsWith('phone') ? 6 : 2;
    const figuresPerSheet = directory.startsWith('phone') ? 12 : 6;
    const fileNames = readdirSync(`${OUTPUT_DIRECTORY}/${directory}`).sort();
    for (let sheetIndex = 0; sheetIndex * figuresPerSheet < fileNames.length; sheetIndex++) {
      const figures = fileNames
        .slice(sheetIndex * figuresPerSheet, (sheetIndex + 1) * figuresPerSheet)
        .map((fileName) => renderFigure(directory, fileName));
      await page.setContent(
        `<body style="display:grid;grid-template-columns:repeat(${columnCount},1fr);gap:10px;background:#bbb;font:14px sans-serif">${figures.join('')}</body>`,
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directory}-${sheetIndex + 1}.png`, fullPage: true });
    }
  }
});
