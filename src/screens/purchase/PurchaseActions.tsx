import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import {
  type PurchaseResult,
  PurchaseResultNotice,
} from '../../components/adult/PurchaseResultNotice';
import { spacing } from '../../components/theme';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import type { PurchaseStatus } from '../../stores/purchase/PurchaseStore';
import type { RestoreStatus } from '../../stores/purchase/RestoreStore';
import { useStores } from '../../stores/useStores';

import { MainPurchaseButton } from './MainPurchaseButton';

export const PurchaseActions = observer(function PurchaseActions(): ReactElement {
  const { purchase, restore } = useStores();
  const result = getLatestResult(purchase.status, restore.status);
  const isRestoring = restore.status === 'restoring';
  return (
    <>
      {result !== null && <PurchaseResultNotice result={result} />}
      <View style={styles.buttons}>
        <MainPurchaseButton />
        {purchase.status !== 'owned' && (
          <AdultButton
            variant="text"
            label={isRestoring ? purchaseStrings.restoring : purchaseStrings.restore}
            isBusy={isRestoring}
            isDisabled={purchase.status === 'buying'}
            onPress={restore.restorePurchase}
          />
        )}
      </View>
    </>
  );
});

/** Buying dismisses a restore result, so a restore result is always the more recent one. */
function getLatestResult(
  purchaseStatus: PurchaseStatus,
  restoreStatus: RestoreStatus,
): PurchaseResult | null {
  if (purchaseStatus === 'owned') return restoreStatus === 'restored' ? 'restored' : null;
  if (restoreStatus !== 'idle') return restoreStatus === 'restoring' ? null : restoreStatus;
  const hasNoResult =
    purchaseStatus === 'loading' || purchaseStatus === 'ready' || purchaseStatus === 'buying';
  return hasNoResult ? null : purchaseStatus;
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, paddingTop: spacing.xs },
});
