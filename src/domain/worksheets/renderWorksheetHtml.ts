import escapeHtml from 'escape-html';

import type { WorksheetRow } from './createWorksheetRow';
import { renderDrawingSvg } from './renderDrawingSvg';
import { worksheetPalette } from './worksheetPalette';

interface Worksheet {
  readonly title: string;
  readonly labels: { readonly instruction: string; readonly name: string; readonly date: string };
  readonly rows: readonly WorksheetRow[];
  /** The `data:` URI of each row's bundled picture by row index, or null if it has none. */
  readonly imageDataUris: readonly (string | null)[];
}

// No page size is set and widths are relative, so the sheet fits the paper chosen in the dialog.
// The header and four rows fit the height of US Letter, which is shorter than A4.
const STYLE_SHEET = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { padding: 0 0.5mm; color: ${worksheetPalette.text}; font: 10.5pt ui-rounded, system-ui, sans-serif; }
header { margin-bottom: 4mm; }
.heading { display: flex; align-items: baseline; gap: 5mm; margin-bottom: 1.5mm; }
h1 { flex: 1; min-width: 0; font-size: 19pt; line-height: 1.1; white-space: pre-wrap; overflow-wrap: anywhere; }
header p, .blank { color: ${worksheetPalette.secondaryText}; }
.blank { display: flex; gap: 2mm; }
.blank::after { content: ''; width: 24mm; border-bottom: 0.3mm solid; }
.name::after { width: 42mm; }
section { padding-bottom: 3mm; break-inside: avoid; page-break-inside: avoid; }
section:last-child { padding-bottom: 0; }
.row { display: flex; align-items: center; gap: 4mm; height: 53mm; padding: 3mm 4mm 1mm; border: 0.4mm solid ${worksheetPalette.border}; border-radius: 5mm; }
.row > svg { flex: 1; min-width: 0; height: 100%; }
figure { width: 30mm; text-align: center; font-weight: 700; overflow-wrap: anywhere; }
figure svg { display: block; width: 30mm; height: 30mm; margin-bottom: 1.5mm; }
`;

/** Returns a self-contained document: it loads no font, image or script. */
export function renderWorksheetHtml({ title, labels, rows, imageDataUris }: Worksheet): string {
  const sections = rows.map((row, index) => renderRow(row, index, imageDataUris[index] ?? null));
  return `<!DOCTYPE html>
<html lang="en-US">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
<div class="heading">
<h1>${escapeHtml(title)}</h1>
<span class="blank name">${escapeHtml(labels.name)}</span>
<span class="blank">${escapeHtml(labels.date)}</span>
</div>
<p>${escapeHtml(labels.instruction)}</p>
</header>
${sections.join('\n')}
</body>
</html>`;
}

function renderRow(row: WorksheetRow, index: number, dataUri: string | null): string {
  const image = dataUri === null ? undefined : { elementId: `picture-${index}`, dataUri };
  const picture = renderDrawingSvg(row.picture, row.caption, image);
  const figure = `<figure>${picture}<figcaption>${escapeHtml(row.caption)}</figcaption></figure>`;
  const lines = renderDrawingSvg(row.lines, row.text);
  return `<section><div class="row">${figure}${lines}</div></section>`;
}
