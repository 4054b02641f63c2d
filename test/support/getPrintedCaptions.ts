import type { FakeServices } from '../../dev/fakes/createFakeServices';

/** Returns the caption of each printed worksheet row, in order. */
export function getPrintedCaptions({ documentPrinter }: FakeServices): string[] {
  const html = documentPrinter.printedDocuments.join('');
  return html.match(/(?<=<figcaption>)[^<]*/g) ?? [];
}
