import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';

import type { DocumentPrinter } from '../services/DocumentPrinter';

import { getErrorCode } from './getErrorCode';

/** iOS rejects with this code when the print dialog is dismissed. Android resolves. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** 12 mm, in points. iOS takes its margins from this option, Android from the `@page` rule. */
const IOS_PAGE_MARGINS_PT = { top: 34, right: 34, bottom: 34, left: 34 };

export class ExpoDocumentPrinter implements DocumentPrinter {
  async loadImageDataUri(assetModuleId: number): Promise<string> {
    // In an Android release build, `Asset.fromModule` marks an image as downloaded although its
    // `localUri` is only a drawable's name. A new Asset lacks that mark, so it is copied to a file.
    const { name, type, hash, uri } = Asset.fromModule(assetModuleId);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
    return `data:image/${type};base64,${await new File(localUri).base64()}`;
  }

  async printHtml(html: string): Promise<void> {
    try {
      await printAsync({ html, margins: IOS_PAGE_MARGINS_PT });
    } catch (error) {
      if (getErrorCode(error) !== CANCELLATION_ERROR_CODE) throw error;
    }
  }
}
