import type { ReactElement } from 'react';

import { purchaseStrings } from '../../content/strings/purchaseStrings';

import { NoticeBanner, type NoticeTone } from './NoticeBanner';

export type PurchaseResult = keyof typeof purchaseStrings.results;

const resultTones: Readonly<Record<PurchaseResult, NoticeTone>> = {
  pending: 'warning',
  cancelled: 'info',
  restored: 'success',
  nothingToRestore: 'info',
  unreachable: 'error',
  restricted: 'error',
};

/** Says how a request to buy or to restore ended. */
export function PurchaseResultNotice({
  result,
}: {
  readonly result: PurchaseResult;
}): ReactElement {
  return <NoticeBanner tone={resultTones[result]} {...purchaseStrings.results[result]} />;
}
