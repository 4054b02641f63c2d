import type { DocumentPrinter } from '../../src/services/DocumentPrinter';

const EMPTY_IMAGE_DATA_URI = 'data:image/png;base64,';

export class FakeDocumentPrinter implements DocumentPrinter {
  /** The HTML of each printed document, oldest first. */
  readonly printedDocuments: string[] = [];

  loadImageDataUri(_assetModuleId: number): Promise<string> {
    return Promise.resolve(EMPTY_IMAGE_DATA_URI);
  }

  printHtml(html: string): Promise<void> {
    this.printedDocuments.push(html);
    return Promise.resolve();
  }
}
