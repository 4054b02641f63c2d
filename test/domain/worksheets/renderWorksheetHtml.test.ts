import { worksheetStrings } from '../../../src/content/strings/worksheetStrings';
import { createWorksheetRow } from '../../../src/domain/worksheets/createWorksheetRow';
import { renderWorksheetHtml } from '../../../src/domain/worksheets/renderWorksheetHtml';
import { findLevel } from '../../support/domainBuilders';

const DATA_URI = 'data:image/webp;base64,AAAA';

function renderSheet(title: string): string {
  const rows = [createWorksheetRow(findLevel('2'), 'automatic')];
  return renderWorksheetHtml({
    title,
    labels: worksheetStrings.sheet,
    rows,
    imageDataUris: [DATA_URI],
  });
}

test('creates no element from markup in the title', () => {
  expect(renderSheet('<b>Tom</b>')).not.toContain('<b>');
});

test('refers to nothing but one embedded copy of a repeated picture', () => {
  const references = [...renderSheet('Numbers').matchAll(/(?:href|src)="([^"]*)"/g)];

  expect(references.map(([, url]) => url)).toEqual([DATA_URI, '#picture-0', '#picture-0']);
});
