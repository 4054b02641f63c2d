import { Asset } from 'expo-asset';

import { FakeDocumentPrinter } from '../fakes/FakeDocumentPrinter';

/** Opens the browser's print dialog, which can also save a PDF. */
export class BrowserDocumentPrinter extends FakeDocumentPrinter {
  private printFrame: HTMLIFrameElement | null = null;

  override async loadImageDataUri(assetModuleId: number): Promise<string> {
    const response = await fetch(Asset.fromModule(assetModuleId).uri);
    const image = await response.blob();
    const bytes = new Uint8Array(await image.arrayBuffer());
    const binaryString = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    return `data:${image.type};base64,${btoa(binaryString)}`;
  }

  override async printHtml(html: string): Promise<void> {
    await super.printHtml(html);
    this.printFrame?.remove();
    const printFrame = document.createElement('iframe');
    this.printFrame = printFrame;
    printFrame.className = 'print-frame';
    printFrame.srcdoc = html;
    await new Promise((resolve) => {
      printFrame.addEventListener('load', resolve);
      document.body.append(printFrame);
    });
    printFrame.contentWindow?.print();
  }
}
