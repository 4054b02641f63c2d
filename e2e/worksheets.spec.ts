import { expect } from '@playwright/test';

import { builtInLevels } from '../src/content/levels';
import { worksheetStrings } from '../src/content/strings/worksheetStrings';
import { createWorksheetRow } from '../src/domain/worksheets/createWorksheetRow';
import { renderWorksheetHtml } from '../src/domain/worksheets/renderWorksheetHtml';

import { test } from './support/test';

for (const format of ['Letter', 'A4']) {
  // 17 rows would take 4 pages if rows could split, and 6 pages at three rows each.
  test(`a page of ${format} paper holds four whole rows`, async ({ page }) => {
    const rows = builtInLevels.slice(0, 17).map((level) => createWorksheetRow(level, 'automatic'));
    await page.setContent(
      renderWorksheetHtml({
        title: 'Alphabet',
        labels: worksheetStrings.sheet,
        rows,
        imageDataUris: [],
      }),
    );

    const pdf = await page.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(5);
  });
}
