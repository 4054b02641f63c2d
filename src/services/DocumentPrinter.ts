export interface DocumentPrinter {
  /** Returns a bundled image as a `data:` URI, since a printed document cannot load app files. */
  loadImageDataUri(assetModuleId: number): Promise<string>;
  /** Opens the system print dialog. Resolves on cancellation too, and rejects on failure. */
  printHtml(html: string): Promise<void>;
}
