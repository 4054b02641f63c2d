import { finishTransaction, getAvailablePurchases, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

/** Acknowledges the paid purchase of `productId`. It queries for it, since no token is stored. */
export async function finishPaidPurchase(productId: string): Promise<void> {
  const purchase = await queryPaidPurchase(productId);
  if (isAcknowledgedOnAndroid(purchase)) return;
  await finishTransaction({ purchase, isConsumable: false });

  // Android's finishTransaction resolves even if it failed, and Google then refunds after 3 days.
  if (Platform.OS === 'android' && !isAcknowledgedOnAndroid(await queryPaidPurchase(productId))) {
    throw new Error(`Google Play did not record the acknowledgement of productId "${productId}"`);
  }
}

async function queryPaidPurchase(productId: string): Promise<Purchase> {
  const paidPurchase = (await getAvailablePurchases()).find(
    (purchase) => purchase.productId === productId && purchase.purchaseState === 'purchased',
  );
  if (paidPurchase === undefined) {
    throw new Error(`The app store lists no paid purchase of productId "${productId}"`);
  }
  return paidPurchase;
}

function isAcknowledgedOnAndroid(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}
